import { Mutex } from 'async-mutex';
import type { Database, SqlExecutor } from '../services/Database';

export interface SerializedDatabase extends Database {
  /** `runStatements` must use only `transaction`: any other access waits for it and deadlocks. */
  runTransaction<Result>(
    runStatements: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result>;
}

/** Runs calls in the order they were made, so that none lands inside another caller's transaction. */
export function createSerializedDatabase(connection: Database): SerializedDatabase {
  const mutex = new Mutex();
  return {
    openConnection: (directory, fileName) =>
      mutex.runExclusive(() => connection.openConnection(directory, fileName)),
    executeScript: sql => mutex.runExclusive(() => connection.executeScript(sql)),
    runStatement: (sql, parameters) =>
      mutex.runExclusive(() => connection.runStatement(sql, parameters)),
    queryRows: (sql, parameters) => mutex.runExclusive(() => connection.queryRows(sql, parameters)),
    runTransaction: runStatements =>
      mutex.runExclusive(() => runTransaction(connection, runStatements)),
  };
}

async function runTransaction<Result>(
  connection: SqlExecutor,
  runStatements: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await runStatements(connection);
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and ROLLBACK's error would hide the cause.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
