import { useAdapters } from '../context/AdaptersContext';

const STORAGE_LOCATION_PATTERN = /^(\/|content:)/;

/**
 * Returns an expo-image source for `image`: a storage location, the relative path of an app file,
 * or a bundled asset. A missing image stays null.
 */
export const useImageSource = (image) => {
  const { storage, appFiles } = useAdapters();
  if (typeof image !== 'string') {
    return image ?? null;
  }
  return { uri: (STORAGE_LOCATION_PATTERN.test(image) ? storage : appFiles).getUri(image) };
};
