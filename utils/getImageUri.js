const STORAGE_LOCATION_PATTERN = /^(\/|content:)/;

/** Returns the URI of `image`, which is a storage location or the relative path of an app file. */
export const getImageUri = ({ storage, appFiles }, image) =>
  (STORAGE_LOCATION_PATTERN.test(image) ? storage : appFiles).getUri(image);
