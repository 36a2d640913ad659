import i18next from 'i18next';

import { UserFacingError } from './UserFacingError';

// SQLite and the file system report a full disk only in the message.
const DISK_FULL_PATTERN = /ENOSPC|disk is full|No space left/i;

/** Returns the sentence to show for `error`. An exception's own message is never shown. */
export const getErrorText = (error) => {
  if (error instanceof UserFacingError) {
    return i18next.t(error.messageKey, error.values);
  }
  return DISK_FULL_PATTERN.test(error?.message)
    ? i18next.t('errors.diskFull')
    : i18next.t('errors.unexpected');
};
