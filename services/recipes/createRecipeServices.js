import { deleteUnusedRecipes } from '../../database/recipeCacheRepository';
import { createTimerService } from '../timers/createTimerService';
import { createRecipeCatalog } from './createRecipeCatalog';
import { createRecipeImages } from './createRecipeImages';

export const createRecipeServices = (dependencies) => {
  const { database, toastStore } = dependencies;
  const catalog = createRecipeCatalog(dependencies);
  const images = createRecipeImages(dependencies);
  const timers = createTimerService(dependencies);

  return {
    catalog,
    images,
    timers,
    /** Deletes cached recipes and images, except those that the user's own data refers to. */
    clearCache: async () => images.removeImages(await deleteUnusedRecipes(database)),
    start: () => timers.loadTimers().catch(toastStore.getState().showError),
    stop: () => Promise.all([timers.stop(), catalog.stop(), images.stop()]),
  };
};
