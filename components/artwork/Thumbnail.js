import { createStylesHook } from '../../styles/createStylesHook';
import { ASPECT_RATIOS, RADII } from '../../styles/metrics';
import Artwork from './Artwork';

/** Small artwork for the `leading` slot of a ListRow. */
const Thumbnail = ({ shape = 'square', ...artworkProps }) => {
  const styles = useStyles();
  return (
    <Artwork
      shape={shape}
      style={[styles.thumbnail, { aspectRatio: ASPECT_RATIOS[shape] }]}
      {...artworkProps}
    />
  );
};

const useStyles = createStylesHook(() => ({
  thumbnail: { width: 44, borderRadius: RADII.small },
}));

export default Thumbnail;
