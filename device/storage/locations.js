export const INTERNAL_VOLUME_LOCATION = '/storage/emulated/0';

export const isContentUri = (location) => location.startsWith('content://');

/** Escapes every segment, because `java.net.URI` throws on brackets and splits at `#` and `?`. */
export const getUri = (location) =>
  isContentUri(location)
    ? location
    : `file://${location.split('/').map(encodeURIComponent).join('/')}`;
