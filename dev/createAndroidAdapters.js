import { DevSettings } from 'react-native';

import { createDeviceAdapters } from '../device/createDeviceAdapters';
import { DEVELOPMENT_BUILD_SETTINGS } from './buildSettings';
import { DRIVE_LOCATION } from './locations';
import { createNetworkStandIn } from './standIns/createNetworkStandIn';
import { createServerAdapters, STAND_IN_URL } from './standIns/createServerAdapters';
import { redirectToFakes } from './standIns/redirectToFakes';

const isOnSampleDrive = (location) => location.startsWith(DRIVE_LOCATION);

const addSampleDrive = (deviceStorage, serverStorage) => {
  const routeByLocation =
    (functionName) =>
    (location, ...parameters) =>
      (isOnSampleDrive(location) ? serverStorage : deviceStorage)[functionName](
        location,
        ...parameters,
      );

  return {
    ...deviceStorage,
    listVolumes: async () => [
      ...(await deviceStorage.listVolumes()),
      ...(await serverStorage.listVolumes()).filter(({ location }) => isOnSampleDrive(location)),
    ],
    listDirectory: routeByLocation('listDirectory'),
    getFileInfo: routeByLocation('getFileInfo'),
    readBytes: routeByLocation('readBytes'),
    writeNewFile: routeByLocation('writeNewFile'),
    getUri: routeByLocation('getUri'),
  };
};

const allowCopiesFromSampleDrive = (appFiles, storage) => ({
  ...appFiles,
  copyFromStorage: async (location, relativePath) => {
    if (!isOnSampleDrive(location)) {
      return appFiles.copyFromStorage(location, relativePath);
    }
    const { sizeBytes } = await storage.getFileInfo(location);
    const bytes = await storage.readBytes(location, { offset: 0, length: sizeBytes });
    return appFiles.writeBytes(relativePath, bytes);
  },
});

/** The device's own adapters, with the sample drive as one more volume and fake providers. */
export const createAndroidAdapters = () => {
  const adapters = createDeviceAdapters();
  const server = createServerAdapters('android');
  const storage = addSampleDrive(adapters.storage, server.storage);
  const network = createNetworkStandIn();

  DevSettings.addMenuItem('Unplug or plug in the sample drive', server.toggleDrive);
  DevSettings.addMenuItem('Disconnect or connect the network', async () =>
    network.setConnected(!(await network.isConnected())),
  );

  return {
    ...adapters,
    buildSettings: DEVELOPMENT_BUILD_SETTINGS,
    storage,
    network,
    appFiles: allowCopiesFromSampleDrive(adapters.appFiles, storage),
    http: redirectToFakes(adapters.http, { providersUrl: `${STAND_IN_URL}/providers`, network }),
  };
};
