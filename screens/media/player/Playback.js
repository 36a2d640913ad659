import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useCloseOnce } from '../../../components/overlay/useCloseOnce';
import LoadingView from '../../../components/status/LoadingView';
import { useAdapters } from '../../../context/AdaptersContext';
import { ROUTES } from '../../../navigation/routeNames';
import NextEpisodeOffer from './NextEpisodeOffer';
import PlaybackFailure from './PlaybackFailure';
import PlayerOverlay from './PlayerOverlay';
import { usePlaybackSession } from './usePlaybackSession';

/** One attempt to play an item: the picture, and what its status calls for. */
const Playback = ({ attempt, onRetry }) => {
  const { item, nextEpisode } = attempt;
  const navigation = useNavigation();
  const { VideoSurface } = useAdapters().video;
  const session = usePlaybackSession(attempt);
  const player = useStore(session.store, (state) => state.player);
  const status = useStore(session.store, (state) => state.status);
  const failure = useStore(session.store, (state) => state.failure);

  // The Stop key reaches both Snug and the media session.
  const leave = useCloseOnce(navigation.goBack);
  const returnToTitle = () => navigation.popTo(ROUTES.titleDetail, { titleId: item.titleId });
  const playNext = () => navigation.setParams({ itemId: nextEpisode.id, isStartingOver: false });

  const leaveIfOver = useEffectEvent(() => {
    if (status === 'stopped') {
      leave();
    } else if (status === 'ended' && !nextEpisode) {
      returnToTitle();
    }
  });
  useEffect(() => leaveIfOver(), [status]);

  if (failure) {
    return (
      <PlaybackFailure
        failure={failure}
        item={item}
        onRetry={() => onRetry(session.store.getState())}
        onOpenInOtherPlayer={session.openInOtherPlayer}
        onLeave={() => leave()}
      />
    );
  }
  if (status === 'ended' && nextEpisode) {
    return (
      <NextEpisodeOffer
        session={session}
        episode={nextEpisode}
        onPlay={playNext}
        onDecline={returnToTitle}
      />
    );
  }
  return (
    <>
      {player && <VideoSurface player={player} />}
      {status === 'ready' ? (
        <PlayerOverlay
          session={session}
          item={item}
          onPlayNext={nextEpisode && playNext}
          onLeave={() => leave()}
        />
      ) : (
        <LoadingView />
      )}
    </>
  );
};

export default Playback;
