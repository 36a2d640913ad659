import i18next from 'i18next';

import { UserFacingError } from './UserFacingError';

// SQLite and the file system report a full disk only in the message.
const DISK_FULL_PATTERN = /ENOSPC|disk is full|No space left/i;

export const isDiskFullError = (error) =>
  error?.messageKey === 'device.errors.storageFull' || DISK_FULL_PATTERN.test(error?.message);

/** Returns the sentence to show for `error`. An exception's own message is never shown. */
export const getErrorText = (error) => {
  if (error instanceof UserFacingError) {
    return i18next.t(error.messageKey, error.values);
  }
  return isDiskFullError(error) ? i18next.t('errors.diskFull') : i18next.t('errors.unexpected');
};
