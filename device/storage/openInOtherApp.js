import { File } from 'expo-file-system';
import { FileSystem } from 'react-native-file-access';

import { UserFacingError } from '../../utils/UserFacingError';
import { getUri, isContentUri } from './locations';
import { openActivity } from './openActivity';

const ACTION_VIEW = 'android.intent.action.VIEW';
const FLAG_GRANT_READ_URI_PERMISSION = 1;

/**
 * Android lets a file leave the app only as a content URI. The provider's roots are set in
 * plugins/withSnugAndroid.js. The legacy getContentUriAsync would demand write permission.
 */
const getContentUri = (location) =>
  isContentUri(location) ? location : new File(getUri(location)).contentUri;

/** Resolves when the user returns from the other app. */
export const openInOtherApp = async (location, mimeType) => {
  // This also wakes a sleeping disk, so the synchronous `contentUri` does not wait for it.
  if (!(await FileSystem.exists(location))) {
    throw new UserFacingError(`No file exists at location ${location}`, {
      messageKey: 'device.errors.fileMissing',
    });
  }
  await openActivity(ACTION_VIEW, {
    data: getContentUri(location),
    type: mimeType,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  }).catch((cause) => {
    throw new UserFacingError(`No activity views MIME type ${mimeType}`, {
      messageKey: 'device.errors.noAppForFile',
      cause,
    });
  });
};
