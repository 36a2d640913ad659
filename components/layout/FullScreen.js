import { useEffect } from 'react';

import { useAdapters } from '../../context/AdaptersContext';

/** While mounted, hides the system bars and, with `isLandscape`, holds the display in landscape. */
const FullScreen = ({ isLandscape = false }) => {
  const { HiddenSystemBars, lockLandscape } = useAdapters().display;

  useEffect(() => (isLandscape ? lockLandscape() : undefined), [isLandscape, lockLandscape]);

  return <HiddenSystemBars />;
};

export default FullScreen;
