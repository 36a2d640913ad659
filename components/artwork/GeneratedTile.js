import { Image } from 'expo-image';

import { getTilePalette, TILE_PALETTES } from '../../styles/tilePalettes';
import { selectByHash } from '../../utils/selectByHash';
import { getTileImages } from './tileImages';

/**
 * A decorative picture for an item without artwork, which fills the box given by `style`.
 * `seed` selects the scene and `paletteSeed` the palette. `scene` (a scene name) and `palette`
 * (an element of TILE_PALETTES) override them. Cream text is legible on the lower 45% of every
 * motif except 'recipe', whose plate fills the picture.
 */
const GeneratedTile = ({
  seed,
  paletteSeed = seed,
  palette = getTilePalette(paletteSeed),
  scene,
  motif = 'film',
  shape = 'poster',
  style,
}) => {
  const { images, position } = getTileImages(motif, shape);
  const sceneName = scene ?? selectByHash(Object.keys(images), seed, 'scene');
  const paletteIndex = TILE_PALETTES.indexOf(palette);

  return (
    <Image
      testID="generated-tile"
      source={images[sceneName][paletteIndex]}
      recyclingKey={`${sceneName}${paletteIndex}`}
      contentFit="cover"
      contentPosition={position}
      cachePolicy="memory"
      accessible={false}
      accessibilityLabel=""
      style={[{ backgroundColor: palette.foreground }, style]}
    />
  );
};

export default GeneratedTile;
