import { randomUUID } from 'node:crypto';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import type { PushService, Services, SqliteDatabase } from '@/services/types';

/** A real SQLite database in memory, which outlives a store as a file would. */
async function createSqliteDatabase(): Promise<SqliteDatabase> {
  const database = new (await initSqlJs()).Database();
  return {
    execAsync: async source => void database.exec(source),
    runAsync: async (source, parameters) => database.run(source, parameters),
    async getAllAsync(source, parameters) {
      const [{ columns, values } = { values: [] }] = database.exec(
        source,
        parameters,
      );
      return values.map(row =>
        Object.fromEntries(columns.map((name, index) => [name, row[index]])),
      );
    },
  };
}

export function createTestPush(
  overrides: Partial<PushService> = {},
): PushService {
  return {
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    openSystemSettings: async () => {},
    getToken: async () => null,
    onTokenChange: () => () => {},
    revokeToken: async () => {},
    onReceive: () => () => {},
    scheduleLocal: async () => {},
    listLocalIds: async () => [],
    cancelLocal: async () => {},
    cancelAllLocal: async () => {},
    ...overrides,
  };
}

export async function createTestServices(
  overrides: Partial<Services> & Pick<Services, 'fetch'>,
): Promise<Services> {
  const database = await createSqliteDatabase();
  let storedToken: string | null = null;
  return {
    apiUrl: 'https://api.forereel.example',
    clock: { now: () => new Date('2027-01-08T12:00:00') },
    createId: randomUUID,
    openDatabase: async () => database,
    network: { subscribe: () => () => {} },
    region: { getCountry: () => 'GB', getTimezone: () => 'UTC' },
    tokenStore: {
      get: async () => storedToken,
      set: async token => void (storedToken = token),
      clear: async () => void (storedToken = null),
    },
    push: createTestPush(),
    appleSignIn: {
      isAvailable: async () => false,
      signIn: async () => null,
      Button: () => null,
    },
    crashReporter: {
      recordError(error) {
        throw error;
      },
    },
    files: { pickFile: async () => null, shareCsv: async () => {} },
    shareLink: async () => {},
    TrailerPlayer: () => null,
    ...overrides,
  };
}
