import { getSaveDirectory } from '../games/saves/saveFiles';
import { indexBy } from './mergeMedia';

const getGameId = ({ gameId }) => gameId;
const getContentKey = ({ gameId, sha256 }) => `${gameId}/${sha256}`;
const getSlotKey = ({ gameId, slot }) => `${gameId}/${slot}`;

const isImprovement = (save, deviceSave) =>
  !deviceSave || (save.sha256 !== deviceSave.sha256 && save.savedAt > deviceSave.savedAt);

/**
 * A box's clock can be wrong, and a new game started a minute ago is "newer" than a finished one.
 * So of two different in-game saves, the one that loses becomes an earlier save. One that comes
 * from the device has a `sourcePath`.
 */
const selectEarlierSaves = (backup, device, currentSaves) => {
  const ownSaves = [...device.batterySaves, ...device.unrecordedSaves].map((save) => ({
    ...save,
    sourcePath: save.filePath,
  }));
  const keptKeys = new Set([...device.earlierSaves, ...currentSaves.values()].map(getContentKey));
  const recordedKeys = new Set(device.earlierSaves.map(getContentKey));
  const saves = [
    ...backup.earlierSaves.filter((save) => !recordedKeys.has(getContentKey(save))),
    ...[...backup.batterySaves, ...ownSaves].filter((save) => !keptKeys.has(getContentKey(save))),
  ];
  return [...indexBy(saves, getContentKey).values()].map((save) => ({
    ...save,
    filePath: `${getSaveDirectory(save.gameId)}/battery-copies/${save.sha256}.srm`,
  }));
};

/** Returns the saves to write. Each that replaces one on the device has its `currentPath`. */
export const selectSaveChanges = (backup, device) => {
  const deviceSaves = indexBy(device.batterySaves, getGameId);
  const deviceStates = indexBy(device.states, getSlotKey);
  const backupSaves = indexBy(backup.batterySaves, getGameId);

  const batterySaves = [...backupSaves.values()]
    .filter((save) => isImprovement(save, deviceSaves.get(save.gameId)))
    .map((save) => ({ ...save, currentPath: deviceSaves.get(save.gameId)?.filePath }));
  const currentSaves = indexBy([...device.batterySaves, ...batterySaves], getGameId);

  const states = [...indexBy(backup.states, getSlotKey).values()]
    .filter((state) => isImprovement(state, deviceStates.get(getSlotKey(state))))
    .map((state) => ({
      ...state,
      currentPath: deviceStates.get(getSlotKey(state))?.filePath,
      // Continue must not offer a state that would roll the device's own in-game save back.
      isOlderThanBatterySave:
        state.isOlderThanBatterySave ||
        currentSaves.get(state.gameId)?.sha256 !== backupSaves.get(state.gameId)?.sha256,
    }));

  return { batterySaves, states, earlierSaves: selectEarlierSaves(backup, device, currentSaves) };
};
