import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import { FileSystem } from 'react-native-file-access';

import { UserFacingError } from '../../utils/UserFacingError';

const createPickerError = (cause) =>
  new UserFacingError('The system picker failed to open', {
    messageKey: 'device.errors.pickerUnavailable',
    cause,
  });

/** Android keeps the read grant for the picked directory across restarts. */
export const pickDirectory = async () => {
  const directory = await Directory.pickDirectoryAsync().catch((error) => {
    if (error.code === 'ERR_PICKER_CANCELLED') {
      return null;
    }
    throw createPickerError(error);
  });
  if (directory === null) {
    return null;
  }
  // Expo appends a slash, which is not part of the URI that Android granted.
  const location = directory.uri.replace(/\/$/, '');
  const { filename } = await FileSystem.stat(location);
  return { location, name: filename };
};

/** The file is not copied, and its read grant is temporary: read or copy it straight away. */
export const pickFile = async () => {
  const result = await getDocumentAsync({ copyToCacheDirectory: false }).catch((error) => {
    throw createPickerError(error);
  });
  if (result.canceled) {
    return null;
  }
  const [{ uri, name, size }] = result.assets;
  return { location: uri, name, sizeBytes: size };
};
