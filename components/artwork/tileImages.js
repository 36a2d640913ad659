import film from '../../assets/tiles/film';
import filmPosters from '../../assets/tiles/filmPosters';

// A scene's subject is at 66% of its width. These crops centre it, or keep it clear of a hero's text.
const SCENE_POSITIONS = {
  poster: { left: '76%', top: '50%' },
  square: { left: '86%', top: '50%' },
  landscape: { left: '62%', top: '35%' },
};

const IMAGES_BY_MOTIF = { film };

/** Returns `images`, a map from scene name to one image per palette, and the crop `position`. */
export const getTileImages = (motif, shape) => {
  if (motif === 'film' && shape === 'poster') {
    return { images: filmPosters, position: 'center' };
  }
  return { images: IMAGES_BY_MOTIF[motif] ?? film, position: SCENE_POSITIONS[shape] };
};
