import { openDatabase } from '../database/openDatabase';
import { createSettingsStore } from '../stores/createSettingsStore';
import { createToastStore } from '../stores/createToastStore';
import { createAudioService } from './audio/createAudioService';
import { createGameServices } from './games/createGameServices';
import { createMediaServices } from './media/createMediaServices';
import { createMusicServices } from './music/createMusicServices';
import { createPlaybackService } from './playback/createPlaybackService';
import { createRecipeServices } from './recipes/createRecipeServices';
import { createSearchIndexer } from './search/createSearchIndexer';
import { createLanguageService } from './settings/createLanguageService';
import { createSourceService } from './sources/createSourceService';

/**
 * Creates everything that outlives a screen. Creating it reads only the database version and the
 * settings; `start` begins the background work, once Home has drawn.
 */
export const createServices = async (adapters) => {
  const [database, settingsStore] = await Promise.all([
    openDatabase(adapters.database),
    createSettingsStore(adapters.settingsStore),
  ]);
  const toastStore = createToastStore();
  const dependencies = { adapters, database, settingsStore, toastStore };

  const areas = {
    audio: createAudioService(dependencies),
    games: createGameServices(dependencies),
    language: createLanguageService(dependencies),
    media: createMediaServices(dependencies),
    music: createMusicServices(dependencies),
    playback: createPlaybackService(dependencies),
    recipes: createRecipeServices(dependencies),
  };
  const sources = createSourceService({
    database,
    storage: adapters.storage,
    toastStore,
    handlers: {
      video: areas.media.scanHandler,
      games: areas.games.scanHandler,
      music: areas.music.scanHandler,
    },
  });
  const searchIndexer = createSearchIndexer({ database, scanStore: sources.scanStore });
  const backgroundServices = [...Object.values(areas), searchIndexer];

  return {
    ...areas,
    database,
    settingsStore,
    toastStore,
    sources,
    searchIndexer,
    start: () =>
      Promise.all([
        sources.scanAllSources(),
        ...backgroundServices.map((service) => service.start?.()),
      ]),
    stop: async () => {
      await sources.stop();
      await Promise.all(backgroundServices.map((service) => service.stop?.()));
      await database.close();
    },
  };
};
