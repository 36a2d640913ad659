import '../../support/native/installNativeModules';

import { listVolumes } from '../../../device/storage/listVolumes';
import { createDeviceDirectory, writeDeviceFile } from '../../support/native/fakeDevice';

const SYSTEM_MOUNTS = [
  '/dev/block/dm-0 / ext4 ro 0 0',
  'tmpfs /storage tmpfs rw 0 0',
  'tmpfs /storage/self tmpfs rw 0 0',
  '/dev/fuse /storage/emulated fuse rw 0 0',
  '/dev/block/dm-5 /storage/emulated/0/Android/data f2fs rw 0 0',
  '/dev/block/by-name/persist /mnt/vendor/persist ext4 rw 0 0',
];

test.each([
  {
    title: 'a device without a drive has only internal storage',
    mounts: [],
    directories: ['/storage/self', '/storage/emulated/0/Android/data', '/mnt/vendor/persist'],
    expected: [],
  },
  {
    title: 'a drive with several mounts is listed once',
    mounts: [
      '/dev/block/vold/public:8,1 /mnt/media_rw/1A2B-3C4D exfat rw 0 0',
      '/dev/block/vold/public:8,1 /mnt/pass_through/0/1A2B-3C4D exfat rw 0 0',
      '/dev/fuse /storage/1A2B-3C4D fuse rw 0 0',
      '/dev/fuse /storage/1A2B-3C4D/Android/data fuse rw 0 0',
    ],
    directories: [
      '/mnt/media_rw/1A2B-3C4D',
      '/mnt/pass_through/0/1A2B-3C4D',
      '/storage/1A2B-3C4D/Android/data',
    ],
    expected: ['/storage/1A2B-3C4D'],
  },
  {
    title: 'a drive that is absent from /storage keeps its raw mount point',
    mounts: ['/dev/block/vold/public:8,1 /mnt/media_rw/1A2B-3C4D vfat rw 0 0'],
    directories: ['/mnt/media_rw/1A2B-3C4D'],
    expected: ['/mnt/media_rw/1A2B-3C4D'],
  },
  {
    title: 'a drive that the app cannot reach is omitted',
    mounts: ['/dev/block/vold/public:8,1 /mnt/media_rw/1A2B-3C4D vfat rw 0 0'],
    directories: [],
    expected: [],
  },
  {
    title: 'an escaped space in a mount point is decoded',
    mounts: ['/dev/block/vold/8:1 /mnt/usb/My\\040Films fuseblk rw 0 0'],
    directories: ['/mnt/usb/My Films'],
    expected: ['/mnt/usb/My Films'],
  },
  {
    title: 'a drive under a tmpfs parent is listed without the parent',
    mounts: ['tmpfs /storage/usb tmpfs rw 0 0', '/dev/block/sda1 /storage/usb/sda1 vfat rw 0 0'],
    directories: ['/storage/usb/sda1'],
    expected: ['/storage/usb/sda1'],
  },
])('$title', async ({ mounts, directories, expected }) => {
  writeDeviceFile('/proc/mounts', `${[...SYSTEM_MOUNTS, ...mounts].join('\n')}\n`);
  directories.forEach(createDeviceDirectory);
  const locations = (await listVolumes()).map(({ location }) => location);
  expect(locations).toEqual(['/storage/emulated/0', ...expected]);
});
