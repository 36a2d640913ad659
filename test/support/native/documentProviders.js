import { fakeDevice } from './fakeDevice';

export const EXTERNAL_STORAGE_AUTHORITY = 'com.android.externalstorage.documents';
export const DOWNLOADS_AUTHORITY = 'com.android.providers.downloads.documents';

const getDocumentId = (authority, devicePath) => {
  if (authority === EXTERNAL_STORAGE_AUTHORITY) {
    const [volume, ...segments] = devicePath.replace('/storage/', '').split('/');
    return encodeURIComponent(`${volume}:${segments.join('/')}`);
  }
  return encodeURIComponent(`msf:${fakeDevice.documentPathsByUri.size}`);
};

const grantUri = (uri, devicePath) => {
  fakeDevice.documentPathsByUri.set(uri, devicePath);
  return uri;
};

/** Returns the URI that the system picker gives for the directory `devicePath`. */
export const grantTreeUri = (authority, devicePath) =>
  grantUri(`content://${authority}/tree/${getDocumentId(authority, devicePath)}`, devicePath);

/** Returns the URI that the system picker gives for the file `devicePath`. */
export const grantDocumentUri = (authority, devicePath) =>
  grantUri(`content://${authority}/document/${getDocumentId(authority, devicePath)}`, devicePath);

/** Returns the Android path behind a path or a granted content URI. */
export const resolveLocation = (location) =>
  location.startsWith('content://')
    ? (fakeDevice.documentPathsByUri.get(location) ?? '/no-such-document')
    : location;

export const getChildUri = (parentUri, name) => {
  const [treeUri] = parentUri.split('/document/');
  const devicePath = `${resolveLocation(parentUri)}/${name}`;
  const documentId = getDocumentId(treeUri.split('/')[2], devicePath);
  return grantUri(`${treeUri}/document/${documentId}`, devicePath);
};
