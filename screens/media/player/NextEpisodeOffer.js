import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import Artwork from '../../../components/artwork/Artwork';
import PillButton from '../../../components/controls/PillButton';
import FocusGroup from '../../../components/focus/FocusGroup';
import { getStillArtwork } from '../../../components/media/mediaCardProps';
import ProgressBar from '../../../components/status/ProgressBar';
import ThemedText from '../../../components/ThemedText';
import { useBackKey } from '../../../hooks/useBackKey';
import { useRemoteKeys } from '../../../hooks/useRemoteKeys';
import { useSetting } from '../../../hooks/useSetting';
import { createStylesHook } from '../../../styles/createStylesHook';
import { ASPECT_RATIOS, RADII } from '../../../styles/metrics';
import {
  formatEpisodeCode,
  formatEpisodeNumber,
  formatTimeLeft,
} from '../../../utils/describeMedia';
import { joinDetails } from '../../../utils/joinDetails';

// Long enough to find the remote.
const COUNTDOWN_SEC = 10;
const PLAY_KEYS = ['play', 'playPause', 'next'];

const useCountdown = (isRunning, onFinish) => {
  const [remainingSec, setRemainingSec] = useState(COUNTDOWN_SEC);
  const finish = useEffectEvent(onFinish);

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const interval = setInterval(() => setRemainingSec((seconds) => seconds - 1), 1000);
    return () => clearInterval(interval);
  }, [isRunning]);

  const isFinished = remainingSec <= 0;
  useEffect(() => {
    if (isFinished) {
      finish();
    }
  }, [isFinished]);

  return remainingSec;
};

/** Follows an episode. Whatever pauses `session` cancels the countdown. */
const NextEpisodeOffer = ({ session, episode, onPlay, onDecline }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isAutoplayOn] = useSetting('autoplayNext');
  const isCancelled = useStore(session.store, (state) => state.isPaused);
  const isCounting = isAutoplayOn && !isCancelled;
  const remainingSec = useCountdown(isCounting, onPlay);

  useBackKey(onDecline);
  useRemoteKeys(({ key }) => PLAY_KEYS.includes(key) && onPlay());

  return (
    <ScrollView focusable={false} style={styles.page} contentContainerStyle={styles.content}>
      <View style={styles.picture}>
        <Artwork shape="landscape" style={styles.artwork} {...getStillArtwork(episode)} />
        {isCounting && (
          <ProgressBar
            isOnArtwork
            progress={1 - remainingSec / COUNTDOWN_SEC}
            style={styles.countdown}
          />
        )}
      </View>
      <View style={styles.texts}>
        <ThemedText variant="cardTitle" color="accentText" isTabular>
          {isCounting
            ? t('player.autoplayCountdown', { seconds: remainingSec })
            : t('player.upNext')}
        </ThemedText>
        <ThemedText role="heading" variant="hero" numberOfLines={2}>
          {episode.episodeTitle || t('media.episode', { number: formatEpisodeNumber(episode) })}
        </ThemedText>
        <ThemedText variant="metadata" color="secondaryText" numberOfLines={2}>
          {joinDetails(episode.title, formatEpisodeCode(episode), formatTimeLeft(episode))}
        </ThemedText>
        {Boolean(episode.overview) && (
          <ThemedText color="bodyText" numberOfLines={3}>
            {episode.overview}
          </ThemedText>
        )}
        <FocusGroup style={styles.actions}>
          <PillButton
            isPreferred
            variant="primary"
            icon="play"
            label={t('player.playNow')}
            onPress={onPlay}
          />
          <PillButton
            label={isCounting ? t('common.cancel') : t('player.backToEpisodes')}
            onPress={isCounting ? session.pause : onDecline}
          />
        </FocusGroup>
      </View>
    </ScrollView>
  );
};

const useStyles = createStylesHook(({ colors, isLandscape, isTv }) => ({
  page: { backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    flexDirection: isLandscape ? 'row' : 'column',
    alignItems: isLandscape ? 'center' : 'stretch',
    justifyContent: 'center',
    gap: isTv ? 40 : 24,
    paddingHorizontal: isLandscape ? 56 : 16,
    paddingVertical: 16,
  },
  picture: isLandscape ? { flex: 1 } : {},
  artwork: { aspectRatio: ASPECT_RATIOS.landscape, borderRadius: RADII.large },
  countdown: { position: 'absolute', left: 16, right: 16, bottom: 14 },
  texts: { gap: 6, ...(isLandscape && { flex: 1 }) },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginTop: 14 },
}));

export default NextEpisodeOffer;
