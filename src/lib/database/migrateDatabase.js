import { MIGRATIONS } from './migrations';

// The 2 MB default cannot hold the indexes that Sessions and Stats scan after years of use.
const CACHE_SIZE_KIB = 16_384;

export class NewerDatabaseError extends Error {
  constructor(userVersion) {
    super(`user_version must be at most ${MIGRATIONS.length}, received ${userVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

export async function migrateDatabase(connection) {
  const { user_version: userVersion } = await connection.getFirstAsync('PRAGMA user_version');
  // Checked before the journal mode is set, because that pragma writes to the file.
  if (userVersion > MIGRATIONS.length) {
    throw new NewerDatabaseError(userVersion);
  }
  await connection.execAsync(
    `PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA cache_size = -${CACHE_SIZE_KIB};`,
  );

  for (let version = userVersion; version < MIGRATIONS.length; version += 1) {
    await connection.withTransactionAsync(async () => {
      await connection.execAsync(MIGRATIONS[version]);
      await connection.execAsync(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
