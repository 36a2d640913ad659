import { StorageAccessFramework } from 'expo-file-system/legacy';
import { FileSystem, Util } from 'react-native-file-access';

import { isContentUri } from './locations';

const EXTERNAL_STORAGE_PROVIDER = 'content://com.android.externalstorage.documents/';

// These names are taken as files, which saves one provider query each. Video, .cue and .m3u
// extensions are absent because directories are often named after such a file.
const FILE_EXTENSIONS = new Set([
  ...['jpg', 'jpeg', 'png', 'webp', 'nfo', 'txt', 'xml', 'srt', 'vtt', 'ass', 'sub', 'idx'],
  ...['mp3', 'flac', 'm4a', 'aac', 'ogg', 'opus', 'wav'],
  ...['nes', 'sfc', 'smc', 'gen', 'n64', 'v64', 'z64', 'chd', 'zip'],
]);

/** A document id is `<volume>:<path>`, percent-encoded as the last segment of `uri`. */
const getDocumentName = (uri) => {
  const documentId = decodeURIComponent(Util.basename(uri));
  return Util.basename(documentId.slice(documentId.indexOf(':') + 1));
};

const createDocumentEntry = (name, location, isDirectory) => ({
  name,
  location,
  isDirectory,
  sizeBytes: null,
  modifiedMs: null,
});

/** One provider query lists every URI, where `statDir` makes four more for each child. */
const listExternalStorageDocuments = async (location) => {
  const uris = await StorageAccessFramework.readDirectoryAsync(location);
  return Promise.all(
    uris.map(async (uri) => {
      const name = getDocumentName(uri);
      const hasFileExtension = FILE_EXTENSIONS.has(Util.extname(name).toLowerCase());
      return createDocumentEntry(name, uri, !hasFileExtension && (await FileSystem.isDir(uri)));
    }),
  );
};

const statChildren = async (location) => {
  const children = await FileSystem.statDir(location);
  // statDir returns an empty array for a missing directory too.
  if (children.length === 0 && !(await FileSystem.isDir(location))) {
    throw new Error(`No directory exists at location ${location}`);
  }
  return children;
};

/** Other providers have opaque document ids such as `msf:42`, so each name needs a query. */
const listProviderDocuments = async (location) =>
  (await statChildren(location)).map(({ filename, path, type }) =>
    createDocumentEntry(filename, path, type === 'directory'),
  );

const listPath = async (location) =>
  (await statChildren(location)).map(({ filename, type, size, lastModified }) => ({
    name: filename,
    location: `${location}/${filename}`,
    isDirectory: type === 'directory',
    sizeBytes: size,
    modifiedMs: lastModified,
  }));

export const listDirectory = (location) => {
  if (location.startsWith(EXTERNAL_STORAGE_PROVIDER)) {
    return listExternalStorageDocuments(location);
  }
  return isContentUri(location) ? listProviderDocuments(location) : listPath(location);
};
