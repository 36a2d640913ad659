import {
  CONTROLLER_TABLES,
  getControllerSettings,
  saveButtonMapping,
  saveControllerBindings,
} from '../database/controllerRepository';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

/** The data is `{ bindings, mappings }`. */
export const useControllerSettings = () =>
  useDatabaseQuery({
    key: ['controllerSettings'],
    tables: CONTROLLER_TABLES,
    load: getControllerSettings,
    gcTime: 0,
  });

export const useSaveControllerBindings = () => useDatabaseMutation(saveControllerBindings);

export const useSaveButtonMapping = () =>
  useDatabaseMutation((database, { deviceId, mapping }) =>
    saveButtonMapping(database, deviceId, mapping),
  );
