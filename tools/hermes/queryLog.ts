import type { DatabaseDriver, SqlValue } from '../../src/device/database';

/** A blob is an array of bytes, so that it survives JSON. */
type LoggedValue = string | number | null | number[];

/** For each statement with its parameters, the rows of its successive executions. */
export type QueryLog = Record<string, LoggedValue[][][]>;

const READ_STATEMENT_PATTERN = /^(select|pragma)/i;

function getQueryKey(sql: string, parameters: SqlValue[] = []): string {
  return `${sql} ${JSON.stringify(parameters)}`;
}

function encodeValue(value: SqlValue): LoggedValue {
  return value instanceof Uint8Array ? [...value] : value;
}

function decodeValue(value: LoggedValue): SqlValue {
  return Array.isArray(value) ? Uint8Array.from(value) : value;
}

export function createRecordingDriver(
  driver: DatabaseDriver,
  queryLog: QueryLog,
): DatabaseDriver {
  return {
    ...driver,
    async openDatabase(keyHex) {
      const connection = await driver.openDatabase(keyHex);
      return {
        ...connection,
        async executeSql(sql, parameters) {
          const rows = await connection.executeSql(sql, parameters);
          if (READ_STATEMENT_PATTERN.test(sql)) {
            (queryLog[getQueryKey(sql, parameters)] ??= []).push(
              rows.map(row => row.map(encodeValue)),
            );
          }
          return rows;
        },
      };
    },
  };
}

/** Answers reads from `queryLog` and discards writes, because SQLite here needs WebAssembly. */
export function createReplayDriver(queryLog: QueryLog): DatabaseDriver {
  return {
    hasDatabase: async () => false,
    deleteDatabase: async () => {},
    openDatabase: async () => ({
      async executeSql(sql, parameters) {
        if (!READ_STATEMENT_PATTERN.test(sql)) {
          return [];
        }
        const queryKey = getQueryKey(sql, parameters);
        const rows = queryLog[queryKey]?.shift();
        if (!rows) {
          throw new Error(`queryLog has no result for ${queryKey}`);
        }
        return rows.map(row => row.map(decodeValue));
      },
      close: async () => {},
    }),
  };
}
