import { getSaveState } from '../../../database/saveStateRepository';
import { getErrorText } from '../../../utils/getErrorText';
import { UserFacingError } from '../../../utils/UserFacingError';
import { createGamePageError } from '../page/pageErrors';
import { copyBatterySave } from '../saves/batterySaves';
import { createBatterySaveWriter } from '../saves/createBatterySaveWriter';
import { writeSaveState } from '../saves/saveStates';

const rethrowWithReason = (messageKey) => (cause) => {
  throw new UserFacingError(`A save failed: ${cause.message}`, {
    messageKey,
    values: { reason: getErrorText(cause) },
    cause,
  });
};

const rethrowBatterySaveError = rethrowWithReason('gamePlayer.errors.batterySaveFailed');
const rethrowStateError = rethrowWithReason('gamePlayer.errors.stateFailed');

/** Moves saves between one running game's page and the disk. */
export const createSessionSaves = ({ client, database, appFiles, gameId }) => {
  const saveStorage = { database, appFiles };
  const batterySaveWriter = createBatterySaveWriter(saveStorage, gameId);

  /** Resolves once the game's latest in-game save is on disk. */
  const flushBatterySave = async () => {
    await client.flushBatterySave();
    await batterySaveWriter.flush().catch(rethrowBatterySaveError);
  };

  const captureState = async (slot, core) => {
    const { bytes } = await client.saveState();
    // A state without a picture is still worth keeping.
    const thumbnail = await client.captureThumbnail().then(
      (result) => result.bytes,
      () => null,
    );
    await writeSaveState(saveStorage, { gameId, slot, core, bytes, thumbnail });
  };

  /** Returns the URI of `slot`'s `state`, after copying the in-game save that it would roll back. */
  const prepareToLoadState = async (slot, state) => {
    if (!state) throw createGamePageError({ code: 'stateRejected', message: `Empty slot ${slot}` });
    if (state.isOlderThanBatterySave) await copyBatterySave(saveStorage, gameId);
    return appFiles.getUri(state.filePath);
  };

  return {
    flushBatterySave,
    prepareToLoadState,
    writeBatterySave: (bytes) => batterySaveWriter.write(bytes).catch(rethrowBatterySaveError),
    /** The in-game save is written first, so that the state is not older than it. */
    saveState: async (slot, core) => {
      await flushBatterySave();
      await captureState(slot, core).catch(rethrowStateError);
    },
    loadState: async (slot) => {
      await flushBatterySave();
      const state = await getSaveState(database, gameId, slot);
      return client.loadState({ uri: await prepareToLoadState(slot, state) });
    },
  };
};
