import fc from 'fast-check';

import { GROUP_LIMIT } from '../../database/searchRepository';
import { addFavouriteStation } from '../../database/stationRepository';
import { buildStation, listSearchResults } from '../support/searchActions';
import { setUpLibrary } from '../support/setUpLibrary';

const library = setUpLibrary();

const search = (text) => listSearchResults(library.database, text);

// A station's name is stored as given, so it can be any text.
const addStations = (...names) =>
  Promise.all(names.map((name) => addFavouriteStation(library.database, buildStation(name))));

describe('matching', () => {
  test.each([
    ['The Long Thaw', 'l'],
    ['The Long Thaw', 'THA lon'],
    ['Amélie', 'amelie'],
    ['Amelie', 'ame\u0301l'],
    ['Den store Bløffen', 'bloff'],
    ['Die Straße', 'strasse'],
    ['Radio Łódź', 'lodz'],
    ['Ocean’s Eleven', 'oceans'],
    ['Oceans Eleven', "ocean's"],
    ["L'Avventura", 'avventura'],
    ['The Amazing Spider-Man', 'spiderman'],
    ['The Amazing Spider-Man', 'spider man'],
    ['Spiderman', 'spider-man'],
    ['Best of AC/DC', 'acdc'],
    ['Tom & Jerry', 'tom and jerry'],
    ['Вечерний чай', 'ЧАЙ'],
    ['千と千尋の神隠し', '神隠し'],
    ['기생충', '생충'],
    ['Pizza 🍕', '🍕'],
    ['100% Hits', '100%'],
    ['Near or Not', 'NEAR OR NOT'],
    ['Say "Hello"', '"hello'],
    ['Low Orbit', 'low\0orbit'],
  ])('%j is found by %j', async (name, text) => {
    await addStations(name, 'Zzz');
    expect(await search(text)).toEqual([`station: ${name}`]);
  });

  test.each(['rbit', 'low tide', 'low OR tide', 'terms:low', '%', '*', '"', '^', '_', ' ', ''])(
    '"Low Orbit" is not found by %j',
    async (text) => {
      await addStations('Low Orbit');
      expect(await search(text)).toEqual([]);
    },
  );

  test('no text makes a search throw', async () => {
    const syntax = fc.constantFrom(...'"\'*^:(){}+-%_\\\0 \ud83d', 'NEAR(', ' AND ', '🍕', 'a');
    const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: syntax }));
    await fc.assert(
      fc.asyncProperty(text, text, async (name, query) => {
        await addStations(name);
        await expect(search(query)).resolves.toBeInstanceOf(Array);
      }),
      { seed: 8, numRuns: 200 },
    );
  });
});

describe('order', () => {
  test('titles that start with the text come first, the shortest first', async () => {
    await addStations('My Harbour', 'Harbour Lights at Dusk', 'The Harbour', 'Harbours');
    expect(await search('harbour')).toEqual([
      'station: The Harbour',
      'station: Harbours',
      'station: Harbour Lights at Dusk',
      'station: My Harbour',
    ]);
  });

  test('the group with an exact title comes first', async () => {
    await library.scanFiles(['Harbour Lights (2001).mkv']);
    await addStations('Harbour');
    expect(await search('harbour')).toEqual(['station: Harbour', 'film: Harbour Lights']);
  });

  test('groups that match equally well keep the order of kinds', async () => {
    await library.scanFiles(['Harbour Lights (2001).mkv']);
    await addStations('Harbour');
    expect(await search('harb')).toEqual(['film: Harbour Lights', 'station: Harbour']);
  });

  test('a full group keeps its best match, however many were added before it', async () => {
    await addStations(...Array.from({ length: 600 }, (_, index) => `Jazz ${index}`), 'Jazz');

    const results = await search('j');

    expect(results).toHaveLength(GROUP_LIMIT);
    expect(results[0]).toBe('station: Jazz');
  });
});
