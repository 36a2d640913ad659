import i18next from 'i18next';

import { getButtonMappings, listControllerBindings } from '../../../database/controllerRepository';
import { getBios, getCore } from '../../../database/coreRepository';
import { getGame, listGameFiles } from '../../../database/gameRepository';
import { getGameSettings } from '../../../database/gameSettingsRepository';
import { UserFacingError } from '../../../utils/UserFacingError';
import { getControlLabels } from '../page/controls';
import { createGamePageError } from '../page/pageErrors';
import { findBatterySave } from '../saves/batterySaves';
import { getOriginalGame, getStateCore } from '../saves/saveRules';
import { prepareGameFiles } from './prepareGameFiles';

/** Returns the page options that the database holds. */
export const getStoredOptions = async (database, gameId) => ({
  scaling: (await getGameSettings(database, gameId)).scaling,
  buttonMappings: await getButtonMappings(database),
});

const describeOriginalGame = (game) => ({
  kind: 'original',
  gameId: game.originalGameId,
  strings: i18next.t(getOriginalGame(game).stringsKey, { returnObjects: true }),
});

const describeCoreGame = async ({ database, adapters, game, core, onCopy }) => {
  if (!core) {
    throw createGamePageError({ code: 'coreUnreadable', message: `${game.system} has no core` });
  }
  const { appFiles } = adapters;
  const bios = game.system === 'ps1' ? await getBios(database) : null;
  const { hasFourPlayerAdapter, hasAnalogController } = await getGameSettings(database, game.id);
  return {
    kind: 'core',
    core: {
      name: core.name,
      scriptUri: appFiles.getUri(core.scriptPath),
      wasmUri: appFiles.getUri(core.wasmPath),
    },
    files: await prepareGameFiles(adapters, await listGameFiles(database, game.id), onCopy),
    bios: bios && { name: bios.name, uri: appFiles.getUri(bios.path) },
    hasFourPlayerAdapter,
    hasAnalogController,
  };
};

/** Returns `{ game, stateCore, parameters }`, the last being for the page's `start` command. */
export const prepareLaunch = async ({ database, adapters, gameId, onCopy }) => {
  const { appFiles } = adapters;
  const game = await getGame(database, gameId);
  if (!game) {
    throw new UserFacingError(`Game ${gameId} has no file`, {
      messageKey: 'gameDetail.missingMessage',
    });
  }
  const core = game.isOriginal ? null : await getCore(database, game.system);
  const pageGame = game.isOriginal
    ? describeOriginalGame(game)
    : await describeCoreGame({ database, adapters, game, core, onCopy });
  const batterySave = await findBatterySave({ database, appFiles }, gameId);

  return {
    game: game.isOriginal ? { ...game, title: i18next.t(getOriginalGame(game).titleKey) } : game,
    stateCore: getStateCore(game, core),
    parameters: {
      game: pageGame,
      labels: getControlLabels(i18next.t),
      batterySaveUri: batterySave && appFiles.getUri(batterySave.filePath),
      portHints: await listControllerBindings(database),
      options: await getStoredOptions(database, gameId),
    },
  };
};
