import type pg from 'pg';
import { isDeadlock } from './databaseErrors';
import type { Sql } from './sql';

const MAX_TRANSACTION_ATTEMPTS = 3;

/** Rows have camelCase keys: the column `first_name` is read as `firstName`. */
export interface Database {
  query<Row>(statement: Sql): Promise<Row[]>;
  queryOptional<Row>(statement: Sql): Promise<Row | undefined>;
  /** Throws if `statement` returns no row. */
  queryOne<Row>(statement: Sql): Promise<Row>;
  /** Returns the number of affected rows. */
  execute(statement: Sql): Promise<number>;
  /** Services call `runInTransaction` instead. `work` is repeated after a deadlock. */
  runTransaction<Result>(
    work: (db: Database) => Promise<Result>,
  ): Promise<Result>;
}

const statementNamesByText = new Map<string, string>();

/** A named statement is parsed once per connection, and PostgreSQL may cache its plan. */
function getStatementName(text: string): string {
  const name =
    statementNamesByText.get(text) ?? `homefolk_${statementNamesByText.size}`;
  statementNamesByText.set(text, name);
  return name;
}

function toCamelCase(columnName: string): string {
  return columnName.replace(/_(.)/g, (_match, letter: string) =>
    letter.toUpperCase(),
  );
}

function toRows<Row>({ fields, rows }: pg.QueryArrayResult): Row[] {
  const keys = fields.map(field => toCamelCase(field.name));
  return rows.map(values => {
    const row: Record<string, unknown> = {};
    keys.forEach((key, index) => {
      row[key] = values[index];
    });
    return row as Row;
  });
}

function createQueryMethods(
  connection: pg.Pool | pg.PoolClient,
  onQuery: () => void,
): Omit<Database, 'runTransaction'> {
  function runStatement({ text, values }: Sql) {
    onQuery();
    return connection.query({
      name: getStatementName(text),
      text,
      values,
      rowMode: 'array',
    });
  }

  return {
    query: async statement => toRows(await runStatement(statement)),
    queryOptional: async <Row>(statement: Sql) =>
      toRows<Row>(await runStatement(statement))[0],
    async queryOne<Row>(statement: Sql) {
      const [row] = toRows<Row>(await runStatement(statement));
      if (row === undefined) {
        throw new Error('queryOne expected 1 row and received 0');
      }
      return row;
    },
    execute: async statement => (await runStatement(statement)).rowCount ?? 0,
  };
}

export function createDatabase(pool: pg.Pool, onQuery: () => void): Database {
  async function attemptTransaction<Result>(
    work: (db: Database) => Promise<Result>,
  ): Promise<Result> {
    const client = await pool.connect();
    const transaction: Database = {
      ...createQueryMethods(client, onQuery),
      runTransaction: nestedWork => nestedWork(transaction),
    };
    try {
      await client.query('BEGIN');
      const result = await work(transaction);
      await client.query('COMMIT');
      client.release();
      return result;
    } catch (error) {
      // A connection that cannot roll back is destroyed instead of being reused.
      await client.query('ROLLBACK').then(
        () => client.release(),
        () => client.release(true),
      );
      throw error;
    }
  }

  return {
    ...createQueryMethods(pool, onQuery),
    async runTransaction(work) {
      for (let attempt = 1; ; attempt += 1) {
        try {
          return await attemptTransaction(work);
        } catch (error) {
          if (!isDeadlock(error) || attempt === MAX_TRANSACTION_ATTEMPTS) {
            throw error;
          }
        }
      }
    },
  };
}
