import { STATE_VERSIONS } from '../stateVersions';
import { createInputBuffer } from './createInputBuffer';
import { updateEffects } from './effects';
import { updateRecord } from './records';
import { decodeSaveData, encodeSaveData } from './saveData';

const BATTERY_SAVE_VERSION = 1;

const readRecords = (header, batterySave) => {
  try {
    return { records: batterySave ? decodeSaveData(header, batterySave) : {}, isWritable: true };
  } catch (error) {
    // The game stays playable. A damaged save may be replaced, but a later release's may not.
    return { records: {}, isWritable: !(error instanceof RangeError) };
  }
};

/** Runs the rules of `game` without a display. All that changes is in one JSON-safe state. */
export const createSession = ({ game, seed, batterySave }) => {
  const stateHeader = { kind: 'state', gameId: game.id, version: STATE_VERSIONS[game.id] };
  const batteryHeader = { kind: 'battery save', gameId: game.id, version: BATTERY_SAVE_VERSION };
  const { records, isWritable } = readRecords(batteryHeader, batterySave);
  const inputBuffer = createInputBuffer();
  let tapPoint = null;
  let state = {
    frame: 0,
    scene: 'title',
    sceneFrame: 0,
    randomState: seed | 0,
    records,
    events: [],
    particles: [],
    labels: [],
    shakeFrames: 0,
    ...game.createState(),
  };

  const takeInputs = () => {
    const inputs = inputBuffer.takeInputs();
    if (tapPoint) Object.assign(inputs[0], game.readTap(state, tapPoint));
    tapPoint = null;
    return inputs;
  };

  const discardPresses = () => {
    inputBuffer.discardPresses();
    tapPoint = null;
  };

  return {
    getState: () => state,
    setInput: inputBuffer.setInput,
    /** `game.readTap` turns `point`, in logical pixels, into port 1's input for the next frame. */
    setTap: (point) => {
      tapPoint = point;
    },
    discardPresses,
    /** Simulates one frame and returns the names of the sounds that it starts. */
    stepFrame: () => {
      state.frame += 1;
      state.sceneFrame += 1;
      game.sceneUpdaters[state.scene](state, takeInputs());
      return updateEffects(state, game.effects);
    },
    saveState: () => encodeSaveData(stateHeader, state),
    loadState: (bytes) => {
      const loadedState = decodeSaveData(stateHeader, bytes);
      Object.entries(state.records).forEach(([name, value]) =>
        updateRecord(loadedState, name, value),
      );
      state = loadedState;
      discardPresses();
    },
    readBatterySave: () =>
      isWritable && Object.keys(state.records).length > 0
        ? encodeSaveData(batteryHeader, state.records)
        : null,
  };
};
