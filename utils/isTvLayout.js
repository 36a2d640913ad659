// Many boxes do not report as a television, but have a large 16:9 window. A phone in landscape is
// lower than this, and a tablet is squarer.
const MINIMUM_TV_HEIGHT_DP = 480;
const MINIMUM_TV_ASPECT_RATIO = 1.7;

/** `layout` is the user's setting: 'automatic', 'tv' or 'phone'. */
export const isTvLayout = ({ layout, isTelevision, width, height }) => {
  if (layout !== 'automatic') {
    return layout === 'tv';
  }
  return (
    isTelevision || (height >= MINIMUM_TV_HEIGHT_DP && width / height >= MINIMUM_TV_ASPECT_RATIO)
  );
};
