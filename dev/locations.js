/** Where the stand-in volumes appear, as Android would mount them. */
export const INTERNAL_LOCATION = '/storage/emulated/0';
export const DRIVE_LOCATION = '/storage/1A2B-3C4D';
