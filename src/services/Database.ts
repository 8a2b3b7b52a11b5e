export type SqlValue = string | number | Uint8Array | null;

export interface SqlExecutor {
  /** Runs several statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
  queryRows<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

/** One SQLite connection. It does not serialize overlapping calls. */
export interface Database extends SqlExecutor {
  /** Opens or creates the file, and closes the previous connection if there is one. */
  openConnection(directory: string, fileName: string): Promise<void>;
}
