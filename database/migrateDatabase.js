import { UserFacingError } from '../utils/UserFacingError';

/** Applies each script of `migrations` that the database lacks, in a transaction of its own. */
export const migrateDatabase = async (database, migrations) => {
  const { user_version: currentVersion } = await database.getFirst('PRAGMA user_version');
  if (currentVersion > migrations.length) {
    throw new UserFacingError(
      `user_version ${currentVersion} exceeds the latest migration, ${migrations.length}`,
      { messageKey: 'errors.databaseTooNew' },
    );
  }
  for (let version = currentVersion; version < migrations.length; version += 1) {
    await database.write([], (transaction) =>
      transaction.execute(`${migrations[version]}; PRAGMA user_version = ${version + 1}`),
    );
  }
};
