import { hasAccess, openAccessSettings, requestAccess } from './storage/access';
import { listDirectory } from './storage/listDirectory';
import { listVolumes } from './storage/listVolumes';
import { getUri } from './storage/locations';
import { openInOtherApp } from './storage/openInOtherApp';
import { pickDirectory, pickFile } from './storage/pickers';
import { getFileInfo, readBytes } from './storage/readFiles';
import { writeNewFile } from './storage/writeNewFile';

export const createDeviceStorage = () => ({
  listVolumes,
  listDirectory,
  getFileInfo,
  readBytes,
  writeNewFile,
  getUri,
  pickDirectory,
  pickFile,
  hasAccess,
  requestAccess,
  openAccessSettings,
  openInOtherApp,
});
