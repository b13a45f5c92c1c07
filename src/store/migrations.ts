/**
 * The migration at index N takes a database from `user_version` N to N + 1.
 * A released migration never changes: append another, also to change the JSON of a record.
 */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE records (
    table_id TEXT NOT NULL,
    row_id TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (table_id, row_id)
  )`,
];
