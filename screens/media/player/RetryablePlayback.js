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
  // Null while a retry is being prepared.
  const [attempt, setAttempt] = useState({
    ...playable,
    startSec: !isStartingOver && isResumable(playable.item) ? playable.item.positionSec : 0,
  });

  const retry = async ({ positionSec, failure }) => {
    setAttempt(null);
    // A drive that was plugged in again may have another mount point.
    await sources.refreshReachability().catch(showError);
    const { data } = await onReload();
    // The remembered audio language may be what the device failed to decode.
    const isDefaultAudioKept = failure === 'unsupported';
    setAttempt(data && { ...data, startSec: positionSec, isDefaultAudioKept });
  };

  return attempt ? <Playback attempt={attempt} onRetry={retry} /> : <LoadingView />;
};

export default RetryablePlayback;
