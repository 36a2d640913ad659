import { Share } from 'react-native';

/** The `sharing` adapter. Android does not report whether the user completed the share. */
export const createDeviceSharing = () => ({
  shareText: async (text) => {
    await Share.share({ message: text });
  },
});
