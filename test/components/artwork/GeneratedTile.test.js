import { render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import GeneratedTile from '../../../components/artwork/GeneratedTile';
import { TILE_PALETTES } from '../../../styles/tilePalettes';

// jest-expo gives every asset the same id, so the recycling key identifies the image instead.
const renderTile = (props) => {
  render(<GeneratedTile {...props} />);
  const { recyclingKey, source } = screen.UNSAFE_getByType(Image).props;
  const [, scene, paletteIndex] = recyclingKey.match(/^(\D+)(\d)$/);
  return { scene, paletteIndex: Number(paletteIndex), source };
};

const renderEpisodeTiles = () =>
  [1, 2, 3, 4, 5, 6, 7, 8].map((episode) =>
    renderTile({ seed: `Night Ferry S01E0${episode}`, paletteSeed: 'Night Ferry' }),
  );

test('a seed gives the same scene and palette in a poster and a landscape', () => {
  const { scene, paletteIndex } = renderTile({ seed: 'Salt Harbour', shape: 'poster' });

  expect(renderTile({ seed: 'Salt Harbour', shape: 'landscape' })).toMatchObject({
    scene,
    paletteIndex,
  });
});

test('the episodes of a show share its palette', () => {
  const paletteIndexes = renderEpisodeTiles().map((tile) => tile.paletteIndex);

  expect(new Set(paletteIndexes)).toEqual(
    new Set([renderTile({ seed: 'Night Ferry' }).paletteIndex]),
  );
});

test('the episodes of a show vary in scene', () => {
  expect(new Set(renderEpisodeTiles().map((tile) => tile.scene)).size).toBeGreaterThanOrEqual(4);
});

test('scene and palette override the seed', () => {
  const tile = renderTile({ seed: 'Salt Harbour', scene: 'mountains', palette: TILE_PALETTES[0] });

  expect(tile).toMatchObject({ scene: 'mountains', paletteIndex: 0 });
});

test.each(['film', 'game', 'recipe', 'music', 'radio'])(
  'the %s motif has an image for every shape and palette',
  (motif) => {
    const sources = ['poster', 'landscape', 'square'].flatMap((shape) =>
      TILE_PALETTES.map(
        (palette) => renderTile({ seed: 'Low Orbit', motif, shape, palette }).source,
      ),
    );

    expect(sources).not.toContain(undefined);
  },
);
