import { FileSystem, Util } from 'react-native-file-access';

import { INTERNAL_VOLUME_LOCATION } from './locations';

const INTERNAL_STORAGE_PATTERN = /^\/storage\/(emulated|self)(\/|$)/;
const SYSTEM_MOUNT_PATTERN =
  /^\/mnt\/(androidwritable|installer|pass_through|runtime|secure|user)\//;
const RAW_MOUNT_PREFIX = '/mnt/media_rw/';

/** The kernel writes a space in /proc/mounts as `\040`. */
const unescapeOctal = (field) =>
  field.replace(/\\([0-7]{3})/g, (_, digits) => String.fromCharCode(parseInt(digits, 8)));

const parseMounts = (text) =>
  text.split('\n').map((line) => {
    const [device, mountPoint = '', type] = line.split(' ');
    return { device, mountPoint: unescapeOctal(mountPoint), type };
  });

const isDriveMount = ({ device, mountPoint, type }) => {
  if (mountPoint.startsWith('/storage/')) {
    return type !== 'tmpfs' && !INTERNAL_STORAGE_PATTERN.test(mountPoint);
  }
  return (
    mountPoint.startsWith('/mnt/') &&
    device.startsWith('/dev/block/vold/') &&
    !SYSTEM_MOUNT_PATTERN.test(mountPoint)
  );
};

/** Returns the path at which this app can reach the drive at `mountPoint`, or null. */
const findReachablePath = async (mountPoint) => {
  // Apps normally see /mnt/media_rw/X as /storage/X.
  for (const path of new Set([mountPoint.replace(RAW_MOUNT_PREFIX, '/storage/'), mountPoint])) {
    if (await FileSystem.isDir(path)) {
      return path;
    }
  }
  return null;
};

const listDriveLocations = async () => {
  const mounts = parseMounts(await FileSystem.readFile('/proc/mounts')).filter(isDriveMount);
  const paths = await Promise.all(mounts.map(({ mountPoint }) => findReachablePath(mountPoint)));
  const locations = [...new Set(paths)].filter((path) => path !== null);
  // Android 11 and later also mount directories within a drive, such as Android/data.
  return locations.filter((path) => !locations.some((other) => path.startsWith(`${other}/`)));
};

/** No library exposes Android's StorageManager, so drives come from the kernel's mount table. */
export const listVolumes = async () =>
  [INTERNAL_VOLUME_LOCATION, ...(await listDriveLocations())].map((location) => ({
    location,
    name: Util.basename(location),
    isRemovable: location !== INTERNAL_VOLUME_LOCATION,
  }));
