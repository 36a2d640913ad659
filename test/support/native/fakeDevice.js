import * as fs from 'node:fs';
import path from 'node:path';

export const APPLICATION_ID = 'app.snug.hub';
export const FILES_DIRECTORY = `/data/user/0/${APPLICATION_ID}/files`;
export const CACHE_DIRECTORY = `/data/user/0/${APPLICATION_ID}/cache`;

/** The state that the fake native modules share. Tests set and read its fields. */
export const fakeDevice = {};

/** Returns the real file behind the Android path `devicePath`. */
export const getHostPath = (devicePath) => path.join(fakeDevice.rootDirectory, devicePath);

export const writeDeviceFile = (devicePath, content = '') => {
  fs.mkdirSync(path.dirname(getHostPath(devicePath)), { recursive: true });
  fs.writeFileSync(getHostPath(devicePath), content);
};

export const createDeviceDirectory = (devicePath) => {
  fs.mkdirSync(getHostPath(devicePath), { recursive: true });
};

export const createCodedError = (code, message) => Object.assign(new Error(message), { code });

/** Makes the device a new Android 14 phone whose file system is `rootDirectory`. */
export const resetFakeDevice = (rootDirectory) => {
  Object.assign(fakeDevice, {
    rootDirectory,
    apiLevel: 34,
    isTv: false,
    freeBytes: 2 ** 30,
    readOnlyPaths: [],
    isKeystoreBroken: false,
    grantedPermissions: new Set(),
    requestedPermissions: [],
    permissionAnswer: 'granted',
    hasAllFilesAccess: false,
    // An intent action maps to what the user does in that activity. Other actions have no activity.
    activitiesByAction: {},
    startedIntents: [],
    isIntentResultPending: false,
    documentPathsByUri: new Map(),
    providerQueryCount: 0,
    secureValues: new Map(),
    settingsValues: new Map(),
    isConnected: true,
  });
  createDeviceDirectory(FILES_DIRECTORY);
  createDeviceDirectory(CACHE_DIRECTORY);
  createDeviceDirectory('/storage/emulated/0');
  writeDeviceFile('/proc/mounts');
};

/** Throws as Android does without a matching activity; otherwise returns the activity's result. */
export const startActivity = (intent) => {
  const runActivity = fakeDevice.activitiesByAction[intent.action];
  if (!runActivity) {
    throw createCodedError('ERR_UNEXPECTED', `No Activity found to handle ${intent.action}`);
  }
  fakeDevice.startedIntents.push(intent);
  return runActivity();
};
