import * as fs from 'node:fs';
import path from 'node:path';

import { resolveLocation } from './documentProviders';
import { createCodedError, fakeDevice, getHostPath, startActivity } from './fakeDevice';

/** IntentLauncherModule.kt of expo-intent-launcher, which awaits one activity at a time. */
export const intentLauncherModule = {
  startActivity: async (action, parameters) => {
    if (fakeDevice.isIntentResultPending) {
      throw createCodedError('E_ACTIVITY_ALREADY_STARTED', 'An activity is already started.');
    }
    const activityResult = startActivity({ action, ...parameters });
    fakeDevice.isIntentResultPending = true;
    await activityResult;
    fakeDevice.isIntentResultPending = false;
    return { resultCode: 0 };
  },
};

/** DocumentPickerModule.kt of expo-document-picker. */
export const documentPickerModule = {
  getDocumentAsync: async ({ copyToCacheDirectory }) => {
    const uri = startActivity({ action: 'android.intent.action.OPEN_DOCUMENT' });
    if (!uri) {
      return { canceled: true, assets: null };
    }
    const hostPath = getHostPath(resolveLocation(uri));
    const asset = {
      uri: copyToCacheDirectory ? 'file:///cache/DocumentPicker/copy' : uri,
      name: path.basename(hostPath),
      size: fs.statSync(hostPath).size,
    };
    return { canceled: false, assets: [asset] };
  },
};

/** PermissionsModule.kt of React Native. */
export const permissionsModule = {
  checkPermission: async (permission) => fakeDevice.grantedPermissions.has(permission),
  requestPermission: async (permission) => {
    fakeDevice.requestedPermissions.push(permission);
    if (fakeDevice.permissionAnswer === 'granted') {
      fakeDevice.grantedPermissions.add(permission);
    }
    return fakeDevice.permissionAnswer;
  },
};
