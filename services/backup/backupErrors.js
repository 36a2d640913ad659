import { UserFacingError } from '../../utils/UserFacingError';

const MESSAGE_KEYS = {
  damaged: 'backup.errors.damaged',
  notBackup: 'backup.errors.notBackup',
  noSpace: 'backup.errors.noSpace',
  readFailed: 'backup.errors.readFailed',
  readOnly: 'backup.errors.readOnly',
  tooLarge: 'backup.errors.tooLarge',
  tooMuchData: 'backup.errors.tooMuchData',
  tooNew: 'backup.errors.tooNew',
  truncated: 'backup.errors.truncated',
  writeFailed: 'backup.errors.writeFailed',
};

/** `reason` is a key of MESSAGE_KEYS. */
export const createBackupError = (reason, message, cause) =>
  new UserFacingError(message, { messageKey: MESSAGE_KEYS[reason], cause });

/** React Native's AbortSignal has no `throwIfAborted`. */
export const throwIfCancelled = (signal) => {
  if (signal?.aborted) {
    throw new Error('The signal was aborted');
  }
};

/** Android names the cause of a failed write only in the message. */
export const describeWriteError = (error) => {
  if (error instanceof UserFacingError) {
    return error;
  }
  if (/EROFS|EACCES|EPERM/.test(error.message)) {
    return createBackupError('readOnly', error.message, error);
  }
  const reason = /ENOSPC/.test(error.message) ? 'noSpace' : 'writeFailed';
  return createBackupError(reason, error.message, error);
};
