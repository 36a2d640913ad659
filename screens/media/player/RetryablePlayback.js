import { useState } from 'react';

import LoadingView from '../../../components/status/LoadingView';
import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../hooks/useToast';
import { isResumable } from '../../../utils/playbackRules';
import Playback from './Playback';

/** Plays `playable`, and after a failure plays it again from where it stopped. */
const RetryablePlayback = ({ playable, isStartingOver, onReload }) => {
  const { sources } = useServices();
  const { showError } = useToast();
  const [isReloading, setIsReloading] = useState(false);
  const [retrySec, setRetrySec] = useState(null);
  const { item } = playable;
  const resumeSec = !isStartingOver && isResumable(item) ? item.positionSec : 0;

  // A drive that was plugged in again may have another mount point.
  const retryFrom = async (positionSec) => {
    setRetrySec(positionSec);
    setIsReloading(true);
    await sources.refreshReachability().catch(showError);
    await onReload();
    setIsReloading(false);
  };

  return isReloading ? (
    <LoadingView />
  ) : (
    <Playback
      playable={playable}
      startSec={retrySec ?? resumeSec}
      isRetry={retrySec !== null}
      onRetry={retryFrom}
    />
  );
};

export default RetryablePlayback;
