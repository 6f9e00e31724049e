import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { createStore } from 'zustand/vanilla';
import type { DatabaseConnection, SqlValue } from '../device/database';

export type Orm = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

function createOrm(executeSql: DatabaseConnection['executeSql']): Orm {
  return drizzle(async (sql, parameters, method) => {
    const rows = await executeSql(sql, parameters);
    // Drizzle expects a bare row, or undefined, from `get`, although its type says otherwise.
    return { rows: (method === 'get' ? rows[0] : rows) as unknown[] };
  });
}

export async function runInTransaction<Result>(
  connection: DatabaseConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.executeSql('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.executeSql('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already and ROLLBACK fails.
    await Promise.allSettled([connection.executeSql('ROLLBACK')]);
    throw error;
  }
}

/** Serializes access to one connection, so no query observes an open transaction. */
export class Database {
  /** A corrupt page is detected only when a query reads it, which can be long after opening. */
  readonly store = createStore(() => ({ hasReadFailed: false }));
  readonly orm: Orm;
  private readonly transactionOrm: Orm;
  private readonly mutex = new Mutex();

  constructor(private readonly connection: DatabaseConnection) {
    this.transactionOrm = createOrm((sql, parameters) =>
      this.executeSql(sql, parameters),
    );
    this.orm = createOrm((sql, parameters) =>
      this.mutex.runExclusive(() => this.executeSql(sql, parameters)),
    );
  }

  /** `operation` must query through its argument; awaiting `orm` inside it deadlocks. */
  runTransaction<Result>(
    operation: (transaction: Orm) => Promise<Result>,
  ): Promise<Result> {
    return this.mutex.runExclusive(() =>
      runInTransaction(this.connection, () => operation(this.transactionOrm)),
    );
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(() => this.connection.close());
  }

  private async executeSql(
    sql: string,
    parameters?: SqlValue[],
  ): Promise<SqlValue[][]> {
    try {
      return await this.connection.executeSql(sql, parameters);
    } catch (error) {
      // The error for a page that fails authentication depends on the SQLite build.
      if (/^select/i.test(sql)) {
        this.store.setState({ hasReadFailed: true });
      }
      throw error;
    }
  }
}
