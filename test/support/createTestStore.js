import { randomUUID } from 'node:crypto';

import { createTestDatabase } from './createTestDatabase';

/**
 * A test database that calls loaders and mutations as the hooks do. Assign `store.today` to change
 * the date. `records` is the argument of createTestDatabase.
 */
export async function createTestStore({ today = '2027-03-10', ...records } = {}) {
  const { database, connection } = await createTestDatabase(records);
  const store = {
    database,
    connection,
    today,
    read: (load, parameters) =>
      database.read(() => load(connection, { today: store.today, weekStart: 1, ...parameters })),
    write: (mutate, variables) =>
      database.write(() =>
        mutate(connection, variables, {
          today: store.today,
          timestamp: `${store.today}T18:00:00.000Z`,
          createId: randomUUID,
        }),
      ),
    listRows: (table) => connection.getAllAsync(`SELECT * FROM ${table} ORDER BY rowid`),
  };
  return store;
}
