// Import this before any file of device/. The libraries' own JavaScript then runs against fakes of
// their native modules, on a `fakeDevice` that is reset before each test.
import * as fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { NativeModules, Platform } from 'react-native';

import appJson from '../../../app.json';
import { documentPickerModule, intentLauncherModule, permissionsModule } from './activityModules';
import { audioModule } from './audioModule';
import { fakeDevice, resetFakeDevice } from './fakeDevice';
import { fileAccessModule } from './fileAccessModule';
import { fileSystemModule, legacyFileSystemModule } from './fileSystemModules';
import { asyncStorageModule, secureStoreModule } from './keyValueModules';
import { navigationBarModule } from './navigationBarModule';
import { networkModule } from './networkModule';
import { sqliteModule } from './sqliteModule';

const EXPO_MODULES = {
  ExpoAudio: audioModule,
  ExpoDocumentPicker: documentPickerModule,
  ExpoIntentLauncher: intentLauncherModule,
  // Gradle embeds the app config as a JSON string.
  ExponentConstants: { manifest: JSON.stringify(appJson.expo) },
  ExponentFileSystem: legacyFileSystemModule,
  ExpoNavigationBar: navigationBarModule,
  ExpoNetwork: networkModule,
  ExpoSecureStore: secureStoreModule,
  ExpoSQLite: sqliteModule,
  FileSystem: fileSystemModule,
};

const REACT_NATIVE_MODULES = {
  FileAccess: fileAccessModule,
  PermissionsAndroid: permissionsModule,
  RNCAsyncStorage: asyncStorageModule,
};

// jest-expo replaces this library's JavaScript as well as its native module.
jest.unmock('expo-file-system/legacy');
// In development expo-sqlite connects to Metro's developer tools, and Jest has no such server.
jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: async () => null }));

const expoModulesCore = jest.requireMock('expo-modules-core');
for (const functionName of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const requirePresetModule = expoModulesCore[functionName];
  expoModulesCore[functionName] = (name) => EXPO_MODULES[name] ?? requirePresetModule(name);
}

for (const [name, value] of Object.entries(REACT_NATIVE_MODULES)) {
  Object.defineProperty(NativeModules, name, { value });
}

Object.defineProperties(Platform, {
  Version: { get: () => fakeDevice.apiLevel },
  isTV: { get: () => fakeDevice.isTv },
});

beforeEach(() => resetFakeDevice(fs.mkdtempSync(path.join(os.tmpdir(), 'snug-device-'))));
afterEach(() => fs.rmSync(fakeDevice.rootDirectory, { recursive: true }));
