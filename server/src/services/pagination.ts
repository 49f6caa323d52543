import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { Page } from '@homefolk/contract';
import { ApiError } from '../apiError';
import type { Context } from '../context';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const AUTH_TAG_BYTES = 16;
/** Padding keeps a cursor's length from revealing the size of the numbers in it. */
const PADDING_BLOCK_LENGTH = 128;

interface PageSource<Row, Position, Item> {
  /** Up to `pageSize + 1` rows. The extra row shows that a next page exists. */
  rows: Row[];
  pageSize: number;
  getPosition(row: Row): Position;
  toItem(row: Row): Item;
}

/**
 * Keyset pagination with encrypted cursors. `Position` is the JSON-serializable sort key of a row.
 * A cursor is valid only for the paginator with the same `listName`.
 */
export function createPaginator<Position>(listName: string) {
  const associatedData = Buffer.from(listName);

  function encodeCursor({ secretKeys }: Context, position: Position): string {
    const json = JSON.stringify(position);
    const paddedLength =
      Math.ceil(json.length / PADDING_BLOCK_LENGTH) * PADDING_BLOCK_LENGTH;
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv(CIPHER, secretKeys.cursor, iv).setAAD(
      associatedData,
    );
    const ciphertext = [
      cipher.update(json.padEnd(paddedLength)),
      cipher.final(),
    ];
    return Buffer.concat([iv, ...ciphertext, cipher.getAuthTag()]).toString(
      'base64url',
    );
  }

  function decodeCursor(
    { secretKeys }: Context,
    cursor: string | undefined,
  ): Position | undefined {
    if (cursor === undefined) {
      return undefined;
    }
    const bytes = Buffer.from(cursor, 'base64url');
    try {
      const decipher = createDecipheriv(
        CIPHER,
        secretKeys.cursor,
        bytes.subarray(0, IV_BYTES),
        {
          authTagLength: AUTH_TAG_BYTES,
        },
      );
      decipher
        .setAAD(associatedData)
        .setAuthTag(bytes.subarray(-AUTH_TAG_BYTES));
      const json = Buffer.concat([
        decipher.update(bytes.subarray(IV_BYTES, -AUTH_TAG_BYTES)),
        decipher.final(),
      ]);
      return JSON.parse(json.toString()) as Position;
    } catch {
      throw new ApiError(
        'invalid_input',
        `cursor was not issued for the list ${listName}`,
        {
          fields: { cursor: 'invalid' },
        },
      );
    }
  }

  function createPage<Row, Item>(
    context: Context,
    { rows, pageSize, getPosition, toItem }: PageSource<Row, Position, Item>,
  ): Page<Item> {
    const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
    return {
      items: rows.slice(0, pageSize).map(row => toItem(row)),
      nextCursor: lastRow ? encodeCursor(context, getPosition(lastRow)) : null,
    };
  }

  return { encodeCursor, decodeCursor, createPage };
}
