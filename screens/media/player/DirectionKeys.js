import { useEffect, useState } from 'react';

import { SEEK_STEP_SEC } from '../../../components/controls/SeekBar';
import { useAppStateChange } from '../../../hooks/useAppStateChange';
import { useRemoteKeys } from '../../../hooks/useRemoteKeys';

const SEEK_DIRECTIONS = { left: -1, right: 1 };
// Android reports only the start and the end of a hold, so the repeats are timed here.
const REPEAT_INTERVAL_MS = 200;
// The step grows each second of a hold, which crosses a two-hour film in about 15 seconds.
const HELD_STEPS_SEC = [10, 20, 30, 60, 120];
const REPEATS_PER_STEP = 5;

const getHeldStepSec = (repeatCount) =>
  HELD_STEPS_SEC[Math.floor(repeatCount / REPEATS_PER_STEP)] ?? HELD_STEPS_SEC.at(-1);

/** While mounted, handles the D-pad. A held key moves the bar, and the film seeks on release. */
const DirectionKeys = ({ session, onShowControls, onOpenMenu }) => {
  const [heldDirection, setHeldDirection] = useState(0);

  useEffect(() => {
    if (heldDirection === 0) {
      return undefined;
    }
    let repeatCount = 0;
    const movePreview = () => {
      session.moveSeekPreview(heldDirection * getHeldStepSec(repeatCount));
      repeatCount += 1;
    };
    movePreview();
    const interval = setInterval(movePreview, REPEAT_INTERVAL_MS);
    return () => {
      clearInterval(interval);
      session.commitSeekPreview();
    };
  }, [session, heldDirection]);

  // The key's release goes to whichever app is in front by then.
  useAppStateChange(() => setHeldDirection(0));

  useRemoteKeys(({ key, phase }) => {
    const direction = SEEK_DIRECTIONS[key];
    if (direction) {
      setHeldDirection(phase === 'holdStart' ? direction : 0);
      if (phase === 'press') {
        session.seekBy(direction * SEEK_STEP_SEC);
      }
      onShowControls();
    } else if (key === 'up' && phase !== 'holdStart') {
      onOpenMenu();
    } else if (key === 'down') {
      onShowControls();
    }
  });

  return null;
};

export default DirectionKeys;
