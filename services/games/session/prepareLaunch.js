import i18next from 'i18next';

import { getControllerSettings } from '../../../database/controllerRepository';
import { getGameLaunch } from '../../../database/gameLaunchRepository';
import { UserFacingError } from '../../../utils/UserFacingError';
import { getControlLabels } from '../page/controls';
import { createGamePageError } from '../page/pageErrors';
import { getOriginalGame, getStateCore } from '../saves/saveRules';
import { prepareGameFiles } from './prepareGameFiles';

const describeOriginalGame = (game) => ({
  kind: 'original',
  gameId: game.originalGameId,
  strings: i18next.t(getOriginalGame(game).stringsKey, { returnObjects: true }),
});

const describeCoreGame = async (adapters, { game, core, files, bios, settings }, onCopy) => {
  if (!core) {
    throw createGamePageError({ code: 'coreUnreadable', message: `${game.system} has no core` });
  }
  const { appFiles } = adapters;
  return {
    kind: 'core',
    core: {
      name: core.name,
      scriptUri: appFiles.getUri(core.scriptPath),
      wasmUri: appFiles.getUri(core.wasmPath),
    },
    files: await prepareGameFiles(adapters, files, onCopy),
    bios: bios && { name: bios.name, uri: appFiles.getUri(bios.path) },
    hasFourPlayerAdapter: settings.hasFourPlayerAdapter,
    hasAnalogController: settings.hasAnalogController,
  };
};

const findFileUri = async (appFiles, path) =>
  path && (await appFiles.exists(path)) ? appFiles.getUri(path) : null;

/**
 * Returns `{ game, stateCore, controllerSettings, state, parameters }`. `state` is the one in
 * `slot`, or null, and `parameters` are for the page's `start` command.
 */
export const prepareLaunch = async ({ database, adapters, gameId, slot, onCopy }) => {
  const launch = await getGameLaunch(database, gameId, slot);
  if (!launch) {
    throw new UserFacingError(`Game ${gameId} has no file`, {
      messageKey: 'gameDetail.missingMessage',
    });
  }
  const { game, core, settings, batterySavePath, state } = launch;
  const controllerSettings = await getControllerSettings(database);

  return {
    game: game.isOriginal ? { ...game, title: i18next.t(getOriginalGame(game).titleKey) } : game,
    stateCore: getStateCore(game, core),
    controllerSettings,
    state,
    parameters: {
      game: game.isOriginal
        ? describeOriginalGame(game)
        : await describeCoreGame(adapters, launch, onCopy),
      labels: getControlLabels(i18next.t),
      batterySaveUri: await findFileUri(adapters.appFiles, batterySavePath),
      portHints: controllerSettings.bindings,
      options: { scaling: settings.scaling, buttonMappings: controllerSettings.mappings },
    },
  };
};
