import * as fs from 'node:fs';
import path from 'node:path';

import { EXTERNAL_STORAGE_AUTHORITY, getChildUri, resolveLocation } from './documentProviders';
import {
  APPLICATION_ID,
  createCodedError,
  fakeDevice,
  FILES_DIRECTORY,
  getHostPath,
  startActivity,
} from './fakeDevice';

// What `java.io.File(URI.create(uri))` accepts: no bracket, space, query, fragment or bare `%`.
const JAVA_FILE_URI_PATTERN = /^file:\/\/((?:[\w\-.!~*'():@&=+$,;/]|%[0-9A-F]{2})+)$/i;

// `npm run check:android` asserts that the generated project declares these roots.
const FILE_PROVIDER_ROOT_PATTERN = /^\/(storage|mnt)\//;

const parseFileUri = (uri) => {
  const match = JAVA_FILE_URI_PATTERN.exec(uri);
  if (!match) {
    throw new Error(`Illegal character in path: ${uri}`);
  }
  return decodeURIComponent(match[1]);
};

const resolveHostPath = (uri) => getHostPath(parseFileUri(uri));

/** FilePermissionService.kt: outside the app's own directories it asks `File.canWrite()`. */
const resolveWritableHostPath = (uri) => {
  if (!parseFileUri(uri).startsWith(`${FILES_DIRECTORY}/`) && !fakeDevice.hasAllFilesAccess) {
    throw new Error(`Location '${uri}' isn't writable.`);
  }
  return resolveHostPath(uri);
};

const getTreeSize = (hostPath) =>
  fs.statSync(hostPath).isDirectory()
    ? fs
        .readdirSync(hostPath)
        .reduce((sum, name) => sum + getTreeSize(path.join(hostPath, name)), 0)
    : fs.statSync(hostPath).size;

class FileSystemPath {
  constructor(uri) {
    this.uri = uri;
  }

  validatePath() {}
}

class FileSystemFile extends FileSystemPath {
  get size() {
    return fs.statSync(resolveHostPath(this.uri)).size;
  }

  // androidx FileProvider serves only files under a root that the app's resources declare.
  get contentUri() {
    const devicePath = parseFileUri(this.uri);
    if (!FILE_PROVIDER_ROOT_PATTERN.test(devicePath)) {
      throw new Error(`Failed to find configured root that contains ${devicePath}`);
    }
    const encodedPath = this.uri.slice('file://'.length);
    return `content://${APPLICATION_ID}.FileSystemFileProvider${encodedPath}`;
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(resolveHostPath(this.uri)));
  }

  // One FileChannel.write call, which stores only what fits and does not throw.
  write(bytes) {
    fs.writeFileSync(resolveWritableHostPath(this.uri), bytes.subarray(0, fakeDevice.freeBytes));
  }
}

class FileSystemDirectory extends FileSystemPath {
  // Only for a picked directory, whose provider returns null when it cannot create the document.
  createFile(name) {
    const devicePath = `${resolveLocation(this.uri)}/${name}`;
    if (fakeDevice.readOnlyPaths.some((root) => devicePath.startsWith(root))) {
      throw new Error('Unable to create file or directory: file could not be created');
    }
    fs.writeFileSync(getHostPath(devicePath), '');
    return { uri: getChildUri(this.uri, name) };
  }
}

/** FileSystemModule.kt of expo-file-system. */
export const fileSystemModule = {
  FileSystemFile,
  FileSystemDirectory,
  pickDirectoryAsync: async () => {
    const uri = startActivity({ action: 'android.intent.action.OPEN_DOCUMENT_TREE' });
    if (!uri) {
      throw createCodedError('ERR_PICKER_CANCELLED', 'The file picker was cancelled by the user');
    }
    return { uri: `${uri}/` };
  },
};

/** FileSystemLegacyModule.kt of expo-file-system. */
export const legacyFileSystemModule = {
  documentDirectory: `file://${FILES_DIRECTORY}/`,
  getFreeDiskStorageAsync: async () => fakeDevice.freeBytes,
  getInfoAsync: async (uri) =>
    fs.existsSync(resolveHostPath(uri))
      ? { exists: true, uri, size: getTreeSize(resolveHostPath(uri)) }
      : { exists: false, isDirectory: false },
  makeDirectoryAsync: async (uri, { intermediates }) => {
    fs.mkdirSync(resolveWritableHostPath(uri), { recursive: intermediates });
  },
  deleteAsync: async (uri, { idempotent }) =>
    fs.rmSync(resolveWritableHostPath(uri), { recursive: true, force: idempotent }),
  moveAsync: async ({ from, to }) =>
    fs.renameSync(resolveWritableHostPath(from), resolveWritableHostPath(to)),
  readSAFDirectoryAsync: async (uri) => {
    if (!uri.startsWith(`content://${EXTERNAL_STORAGE_AUTHORITY}/`)) {
      throw new Error(`The URI '${uri}' is not a Storage Access Framework URI.`);
    }
    return fs.readdirSync(getHostPath(resolveLocation(uri))).map((name) => getChildUri(uri, name));
  },
};
