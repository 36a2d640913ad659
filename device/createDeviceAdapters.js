import Constants from 'expo-constants';
import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';

import { createDeviceAppFiles } from './createDeviceAppFiles';
import { createDeviceAudio } from './createDeviceAudio';
import { createDeviceClock } from './createDeviceClock';
import { createDeviceDatabase } from './createDeviceDatabase';
import { createDeviceDisplay } from './createDeviceDisplay';
import { createDeviceFocus } from './createDeviceFocus';
import { createDeviceHttp } from './createDeviceHttp';
import { createDeviceNetwork } from './createDeviceNetwork';
import { createDeviceRemote } from './createDeviceRemote';
import { createDeviceSecureStore } from './createDeviceSecureStore';
import { createDeviceSettingsStore } from './createDeviceSettingsStore';
import { createDeviceSharing } from './createDeviceSharing';
import { createDeviceStorage } from './createDeviceStorage';
import { createDeviceSystemInfo } from './createDeviceSystemInfo';
import { createDeviceVideo } from './createDeviceVideo';
import GameView from './GameView';

/** Android's capabilities, as docs/adapters.md describes them. */
export const createDeviceAdapters = () => ({
  appFiles: createDeviceAppFiles(),
  audio: createDeviceAudio(),
  buildSettings: Constants.expoConfig.extra,
  clock: createDeviceClock(),
  database: createDeviceDatabase(),
  display: createDeviceDisplay(),
  focus: createDeviceFocus(),
  GameView,
  haptics: { playKeyPress: () => performAndroidHapticsAsync(AndroidHaptics.Virtual_Key) },
  http: createDeviceHttp(),
  network: createDeviceNetwork(),
  remote: createDeviceRemote(),
  secureStore: createDeviceSecureStore(),
  settingsStore: createDeviceSettingsStore(),
  sharing: createDeviceSharing(),
  storage: createDeviceStorage(),
  systemInfo: createDeviceSystemInfo(),
  video: createDeviceVideo(),
});
