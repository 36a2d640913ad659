import { updateSearchIndex } from '../../database/searchIndex';
import { searchLibrary } from '../../database/searchRepository';

/** Updates the index, and returns "kind: name" for each result of `text`, in the order shown. */
export const listSearchResults = async (database, text) => {
  await updateSearchIndex(database);
  return (await searchLibrary(database, text)).flatMap(({ kind, records }) =>
    records.map((record) => `${kind}: ${record.episodeTitle ?? record.title ?? record.name}`),
  );
};

export const buildStation = (name, fields) => ({
  uuid: `uuid of ${name}`,
  name,
  streamUrl: 'https://radio.example/stream',
  isHls: false,
  tags: [],
  codec: null,
  bitrate: null,
  country: null,
  ...fields,
});

export const buildRecipe = (name) => ({
  mealId: `id of ${name}`,
  name,
  category: 'Dessert',
  area: 'French',
  thumbUrl: null,
  baseServings: 4,
  ingredients: [],
  instructions: 'Bake it.',
});
