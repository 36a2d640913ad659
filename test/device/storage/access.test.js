import '../../support/native/installNativeModules';

import { hasAccess, openAccessSettings, requestAccess } from '../../../device/storage/access';
import { fakeDevice } from '../../support/native/fakeDevice';

const APP_ALL_FILES = 'android.settings.MANAGE_APP_ALL_FILES_ACCESS_PERMISSION';
const ALL_FILES_LIST = 'android.settings.MANAGE_ALL_FILES_ACCESS_PERMISSION';
const APP_DETAILS = 'android.settings.APPLICATION_DETAILS_SETTINGS';
const PACKAGE_URI = 'package:app.snug.hub';

const installSettingsScreens = (actions, onOpen = () => {}) => {
  fakeDevice.activitiesByAction = Object.fromEntries(actions.map((action) => [action, onOpen]));
};

test.each([
  [24, 'video', 'READ_EXTERNAL_STORAGE'],
  [29, 'games', 'READ_EXTERNAL_STORAGE'],
  [32, 'music', 'READ_EXTERNAL_STORAGE'],
  [33, 'video', 'READ_MEDIA_VIDEO'],
  [33, 'music', 'READ_MEDIA_AUDIO'],
])('on API level %d, %s access is granted through %s', async (apiLevel, kind, permission) => {
  fakeDevice.apiLevel = apiLevel;
  expect(await requestAccess(kind)).toBe(true);
  expect(fakeDevice.requestedPermissions).toEqual([`android.permission.${permission}`]);
});

test.each(['denied', 'never_ask_again'])('the answer %s gives no access', async (answer) => {
  fakeDevice.permissionAnswer = answer;
  expect(await requestAccess('video')).toBe(false);
});

test('hasAccess does not prompt', async () => {
  expect(await hasAccess('video')).toBe(false);
  expect(fakeDevice.requestedPermissions).toEqual([]);
});

test('the read permission does not cover games from Android 11', async () => {
  fakeDevice.apiLevel = 30;
  fakeDevice.grantedPermissions.add('android.permission.READ_EXTERNAL_STORAGE');
  expect(await hasAccess('games')).toBe(false);
});

test.each(['video', 'music', 'games'])('All files access covers %s unprompted', async (kind) => {
  fakeDevice.hasAllFilesAccess = true;
  expect(await requestAccess(kind)).toBe(true);
  expect(fakeDevice.requestedPermissions).toEqual([]);
});

test.each([true, false])('games access is %p after that choice in Settings', async (isGranted) => {
  installSettingsScreens([APP_ALL_FILES], () => {
    fakeDevice.hasAllFilesAccess = isGranted;
  });
  expect(await requestAccess('games')).toBe(isGranted);
});

test.each([
  [[APP_ALL_FILES, ALL_FILES_LIST, APP_DETAILS], { action: APP_ALL_FILES, data: PACKAGE_URI }],
  [[ALL_FILES_LIST, APP_DETAILS], { action: ALL_FILES_LIST }],
  [[APP_DETAILS], { action: APP_DETAILS, data: PACKAGE_URI }],
])('games access opens only the first of the screens %j', async (actions, expectedIntent) => {
  installSettingsScreens(actions);
  await openAccessSettings('games');
  expect(fakeDevice.startedIntents).toEqual([expectedIntent]);
});

test('games access on Android TV 12 opens the app details', async () => {
  Object.assign(fakeDevice, { apiLevel: 31, isTv: true });
  installSettingsScreens([APP_ALL_FILES, APP_DETAILS]);
  await openAccessSettings('games');
  expect(fakeDevice.startedIntents).toMatchObject([{ action: APP_DETAILS }]);
});

test('video access opens the app details', async () => {
  installSettingsScreens([APP_ALL_FILES, APP_DETAILS]);
  await openAccessSettings('video');
  expect(fakeDevice.startedIntents).toMatchObject([{ action: APP_DETAILS }]);
});

test('a device without a settings screen rejects with the manual steps', async () => {
  await expect(openAccessSettings('games')).rejects.toMatchObject({
    messageKey: 'device.errors.settingsUnavailable',
  });
});

test('a double press opens the settings screen once, without an error', async () => {
  installSettingsScreens([APP_DETAILS]);
  await Promise.all([openAccessSettings('video'), openAccessSettings('video')]);
  expect(fakeDevice.startedIntents).toHaveLength(1);
});
