import { openDatabaseAsync } from 'expo-sqlite';

const NEWER_USER_VERSION = 9999;
// A restore inserts the journal after the completions, so its progress is part of the way through.
const STALLED_STATEMENT_PREFIX = 'INSERT INTO journalEntries';

function throwFault() {
  throw new Error('The service failed because the URL has a fault parameter');
}

async function openNewerDatabase() {
  const connection = await openDatabaseAsync(':memory:');
  await connection.execAsync(`PRAGMA user_version = ${NEWER_USER_VERSION}`);
  return connection;
}

function stallRestore(connection) {
  return {
    ...connection,
    runAsync: (sql, ...parameters) =>
      sql.startsWith(STALLED_STATEMENT_PREFIX)
        ? new Promise(() => {})
        : connection.runAsync(sql, ...parameters),
  };
}

/** For each `?fault=` value, a function that returns the services to replace. */
const SERVICE_FAULTS = {
  startup: () => ({ openDatabase: throwFault }),
  'newer-database': () => ({ openDatabase: openNewerDatabase }),
  // The app first calls uses24HourClock while it renders.
  render: ({ clock }) => ({ clock: { ...clock, uses24HourClock: throwFault } }),
  share: ({ files }) => ({ files: { ...files, shareTextFile: throwFault, sharePdf: throwFault } }),
  'stalled-restore': ({ openDatabase }) => ({
    openDatabase: async () => stallRestore(await openDatabase()),
  }),
};

/** Returns `services` with the named fault, or unchanged when `fault` is null. */
export function applyServiceFault(services, fault) {
  if (fault === null) {
    return services;
  }
  if (!Object.hasOwn(SERVICE_FAULTS, fault)) {
    throw new RangeError(`fault must be one of ${Object.keys(SERVICE_FAULTS)}, received ${fault}`);
  }
  return { ...services, ...SERVICE_FAULTS[fault](services) };
}
