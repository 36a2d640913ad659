import { useAdapters } from '../context/AdaptersContext';
import { getImageUri } from '../utils/getImageUri';

/**
 * Returns an expo-image source for `image`: a storage location, the relative path of an app file,
 * or a bundled asset. A missing image stays null.
 */
export const useImageSource = (image) => {
  const adapters = useAdapters();
  return typeof image === 'string' ? { uri: getImageUri(adapters, image) } : (image ?? null);
};
