import Constants from 'expo-constants';
import { makeDirectoryAsync } from 'expo-file-system/legacy';
import { ActivityAction } from 'expo-intent-launcher';
import { PermissionsAndroid, Platform } from 'react-native';

import { UserFacingError } from '../../utils/UserFacingError';
import { getUri, INTERNAL_VOLUME_LOCATION } from './locations';
import { openActivity } from './openActivity';

const ANDROID_11_API_LEVEL = 30;
const ANDROID_13_API_LEVEL = 33;

const { READ_EXTERNAL_STORAGE, READ_MEDIA_AUDIO, READ_MEDIA_VIDEO, WRITE_EXTERNAL_STORAGE } =
  PermissionsAndroid.PERMISSIONS;
const MEDIA_PERMISSIONS_BY_KIND = { video: READ_MEDIA_VIDEO, music: READ_MEDIA_AUDIO };

/** From Android 11 the runtime permissions cover only media files, and a ROM is not one. */
const needsAllFilesAccess = (kind) => kind === 'games' && Platform.Version >= ANDROID_11_API_LEVEL;

const getRuntimePermission = (kind) =>
  Platform.Version >= ANDROID_13_API_LEVEL
    ? MEDIA_PERMISSIONS_BY_KIND[kind]
    : READ_EXTERNAL_STORAGE;

/**
 * No library reports All files access, but only its holders may write to the root of internal
 * storage. For an existing directory, makeDirectoryAsync checks `canWrite()` and changes nothing.
 */
const hasAllFilesAccess = async () =>
  Platform.Version >= ANDROID_11_API_LEVEL &&
  makeDirectoryAsync(getUri(INTERNAL_VOLUME_LOCATION), { intermediates: true }).then(
    () => true,
    () => false,
  );

export const hasAccess = async (kind) => {
  if (needsAllFilesAccess(kind)) {
    return hasAllFilesAccess();
  }
  return (await PermissionsAndroid.check(getRuntimePermission(kind))) || hasAllFilesAccess();
};

/** Returns the settings screens that can grant access to `kind`, the most direct first. */
const listSettingsIntents = (kind) => {
  const data = `package:${Constants.expoConfig.android.package}`;
  const appDetailsIntent = { action: ActivityAction.APPLICATION_DETAILS_SETTINGS, data };
  // Android TV 11 and 12 grant All files access only among the app's own permissions.
  const hasAllFilesScreen = !Platform.isTV || Platform.Version >= ANDROID_13_API_LEVEL;
  if (needsAllFilesAccess(kind) && hasAllFilesScreen) {
    return [
      { action: ActivityAction.MANAGE_APP_ALL_FILES_ACCESS_PERMISSION, data },
      { action: ActivityAction.MANAGE_ALL_FILES_ACCESS_PERMISSION },
      appDetailsIntent,
    ];
  }
  return [appDetailsIntent];
};

/** Resolves when the user returns from the first settings screen that this device has. */
export const openAccessSettings = async (kind) => {
  let cause;
  for (const { action, ...parameters } of listSettingsIntents(kind)) {
    try {
      await openActivity(action, parameters);
      return;
    } catch (error) {
      cause = error;
    }
  }
  throw new UserFacingError(`No settings activity grants access for kind "${kind}"`, {
    messageKey: 'device.errors.settingsUnavailable',
    cause,
  });
};

export const requestAccess = async (kind) => {
  if (await hasAccess(kind)) {
    return true;
  }
  if (needsAllFilesAccess(kind)) {
    await openAccessSettings(kind);
  } else {
    await PermissionsAndroid.request(getRuntimePermission(kind));
  }
  return hasAccess(kind);
};

/** From Android 11, All files access covers writing. A refusal shows as EACCES on the write. */
export const requestPathWriteAccess = async () => {
  if (Platform.Version < ANDROID_11_API_LEVEL) {
    await PermissionsAndroid.request(WRITE_EXTERNAL_STORAGE);
  }
};
