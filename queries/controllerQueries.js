import {
  BUTTON_MAPPINGS_TABLE,
  CONTROLLER_BINDINGS_TABLE,
  getButtonMappings,
  listControllerBindings,
  saveButtonMapping,
  saveControllerBindings,
} from '../database/controllerRepository';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

export const useControllerBindings = () =>
  useDatabaseQuery({
    key: ['controllerBindings'],
    tables: [CONTROLLER_BINDINGS_TABLE],
    load: listControllerBindings,
    gcTime: 0,
  });

export const useButtonMappings = () =>
  useDatabaseQuery({
    key: ['buttonMappings'],
    tables: [BUTTON_MAPPINGS_TABLE],
    load: getButtonMappings,
    gcTime: 0,
  });

export const useSaveControllerBindings = () => useDatabaseMutation(saveControllerBindings);

export const useSaveButtonMapping = () =>
  useDatabaseMutation((database, { deviceId, mapping }) =>
    saveButtonMapping(database, deviceId, mapping),
  );
