import { createMealDbFake } from '../../test/fakes/createMealDbFake';
import { createTmdbFake } from '../../test/fakes/createTmdbFake';
import { createRadioFake } from './createRadioFake';

export const createProviderFakes = () => ({
  mealDb: createMealDbFake(),
  radio: createRadioFake(),
  tmdb: createTmdbFake(),
});
