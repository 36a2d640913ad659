import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTabScreen } from '../../context/ScreenContext';
import { usePlayback } from '../../queries/audioQueries';
import TimerLink from './TimerLink';

// The same as the mini player's.
const SIDE_MARGIN = 8;

/** The running timer at the bottom of a phone's screens, above the mini player. */
const TimerBar = ({ isAboveFooter }) => {
  const insets = useSafeAreaInsets();
  const isTabScreen = useIsTabScreen();
  const isAboveMiniPlayer = usePlayback(({ station, track }) => Boolean(station ?? track));
  const bottomInset = isTabScreen || isAboveFooter ? 0 : insets.bottom;

  return (
    <TimerLink
      style={{
        marginTop: 4,
        marginLeft: insets.left + SIDE_MARGIN,
        marginRight: insets.right + SIDE_MARGIN,
        marginBottom: isAboveMiniPlayer ? 0 : bottomInset + 6,
      }}
    />
  );
};

export default TimerBar;
