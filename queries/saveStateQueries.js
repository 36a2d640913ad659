import { useId } from 'react';

import { useAdapters } from '../context/AdaptersContext';
import { BATTERY_SAVE_COPY_TABLES, listBatterySaveCopies } from '../database/batterySaveRepository';
import { listSaveStates, SAVE_STATE_TABLES } from '../database/saveStateRepository';
import { restoreBatterySaveCopy } from '../services/games/saves/batterySaves';
import { deleteSaveState } from '../services/games/saves/saveStates';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

/**
 * The data is a game's states, the automatic one included, newest first. Each caller reads them
 * afresh, because a cached list could show a slot that was just filled as empty.
 */
export const useSaveStates = (gameId) =>
  useDatabaseQuery({
    key: ['saveStates', gameId, useId()],
    tables: SAVE_STATE_TABLES,
    load: (database) => listSaveStates(database, gameId),
    gcTime: 0,
  });

export const useBatterySaveCopies = (gameId) =>
  useDatabaseQuery({
    key: ['batterySaveCopies', gameId],
    tables: BATTERY_SAVE_COPY_TABLES,
    load: (database) => listBatterySaveCopies(database, gameId),
    gcTime: 0,
  });

export const useDeleteSaveState = (gameId) => {
  const { appFiles } = useAdapters();
  return useDatabaseMutation((database, slot) =>
    deleteSaveState({ database, appFiles }, gameId, slot),
  );
};

export const useRestoreBatterySaveCopy = (gameId) => {
  const { appFiles } = useAdapters();
  return useDatabaseMutation((database, copy) =>
    restoreBatterySaveCopy({ database, appFiles }, gameId, copy),
  );
};
