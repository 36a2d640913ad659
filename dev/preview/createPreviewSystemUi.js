import { UserFacingError } from '../../utils/UserFacingError';

const rejectWith = (messageKey) => async () => {
  throw new UserFacingError('The preview has no Android activity to start', { messageKey });
};

/**
 * The `storage` functions that open Android's own screens. Like most TVs, the preview has no picker
 * and no other player. With `isAccessDenied`, access is refused until "Open settings" is pressed.
 */
export const createPreviewSystemUi = ({ isAccessDenied }) => {
  let hasAccess = !isAccessDenied;
  return {
    hasAccess: async () => hasAccess,
    requestAccess: async () => hasAccess,
    openAccessSettings: async () => {
      hasAccess = true;
    },
    pickDirectory: rejectWith('device.errors.pickerUnavailable'),
    pickFile: rejectWith('device.errors.pickerUnavailable'),
    openInOtherApp: rejectWith('device.errors.noAppForFile'),
  };
};
