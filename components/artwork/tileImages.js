import film from '../../assets/tiles/film';
import filmPosters from '../../assets/tiles/filmPosters';
import game from '../../assets/tiles/game';
import music from '../../assets/tiles/music';
import radio from '../../assets/tiles/radio';
import recipe from '../../assets/tiles/recipe';

const WIDE_IMAGES_BY_MOTIF = { film, game, music, radio };

// The subject of a 16:9 image is at 66% of its width. The poster and square crops centre it,
// and the landscape crop keeps it to the right of a hero's text.
const WIDE_IMAGE_POSITIONS = {
  poster: { left: '76%', top: '50%' },
  square: { left: '87%', top: '50%' },
  landscape: { left: '62%', top: '25%' },
};

/** Returns `images`, a map from scene name to one image per palette, and the crop `position`. */
export const getTileImages = (motif, shape) => {
  if (motif === 'recipe') {
    return { images: recipe, position: 'center' };
  }
  // Film posters fill the longest grids, and a cropped file decodes to 3/8 of the memory.
  if (motif === 'film' && shape === 'poster') {
    return { images: filmPosters, position: 'center' };
  }
  return { images: WIDE_IMAGES_BY_MOTIF[motif], position: WIDE_IMAGE_POSITIONS[shape] };
};
