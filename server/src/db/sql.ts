// In a sql`` template, a value becomes a bound parameter and a nested sql`` fragment is spliced in.
export { default as sql, empty as emptySql, type Sql } from 'sql-template-tag';
