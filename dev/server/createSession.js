import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { DRIVE_LOCATION, INTERNAL_LOCATION } from '../locations';
import { createMemoryKeyValueStore } from '../standIns/createMemoryKeyValueStore';
import { createNodeAppFiles } from '../standIns/createNodeAppFiles';
import { createNodeDatabase } from '../standIns/createNodeDatabase';
import { createNodeStorage } from '../standIns/createNodeStorage';

/** One installation of Snug in `directory`: the objects whose functions a client may call. */
export const createSession = async ({ directory, driveDirectory }) => {
  const [internalDirectory, filesDirectory] = ['internal', 'files'].map((name) =>
    path.join(directory, name),
  );
  await mkdir(internalDirectory, { recursive: true });
  await mkdir(filesDirectory);

  const storage = createNodeStorage();
  await storage.mountVolume(INTERNAL_LOCATION, internalDirectory);
  await storage.mountVolume(DRIVE_LOCATION, driveDirectory);
  const database = createNodeDatabase(path.join(directory, 'snug.db'));
  const { mountVolume, unmountVolume, resolveHostPath, ...storageFunctions } = storage;

  const session = {
    resolveStoragePath: resolveHostPath,
    storage: storageFunctions,
    appFiles: createNodeAppFiles(filesDirectory, storage),
    secureStore: createMemoryKeyValueStore(),
    settingsStore: createMemoryKeyValueStore(),
    connection: null,
    database: {
      // A page reload leaves the previous connection open, perhaps inside a transaction.
      open: async () => {
        await session.connection?.close();
        session.connection = await database.open();
      },
      setAside: database.setAside,
    },
    drive: {
      toggle: async () => {
        const volumes = await storage.listVolumes();
        const isMounted = volumes.some(({ location }) => location === DRIVE_LOCATION);
        await (isMounted
          ? unmountVolume(DRIVE_LOCATION)
          : mountVolume(DRIVE_LOCATION, driveDirectory));
      },
    },
  };
  return session;
};
