import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatStationDetails } from '../../../components/audio/describeAudio';
import Chip from '../../../components/controls/Chip';
import ChipGrid from '../../../components/controls/ChipGrid';
import FocusGroup from '../../../components/focus/FocusGroup';
import ThemedText from '../../../components/ThemedText';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { ROUTES } from '../../../navigation/routeNames';
import { usePlayback } from '../../../queries/audioQueries';
import { createStylesHook } from '../../../styles/createStylesHook';
import { joinDetails } from '../../../utils/joinDetails';
import HeroTitle from '../HeroTitle';
import SleepTimerButton from './SleepTimerButton';
import TrackSeekBar from './TrackSeekBar';
import TransportControls from './TransportControls';
import UpNextRow from './UpNextRow';

/** The text and the controls beside or below the cover. */
const NowPlayingPanel = ({ nowPlaying: { track, station, title, detail }, style }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { audio } = useServices();
  const { isTv } = useTheme();
  const styles = useStyles();
  const hasQueue = usePlayback((state) => state.track !== null);
  const overline = station ? detail : track.isOriginal && t('audio.originalMusic');

  const openQueue = () => navigation.navigate(ROUTES.queue);
  const stopAndLeave = () => {
    navigation.goBack();
    audio.stopPlayback();
  };

  return (
    <View style={[styles.panel, style]}>
      <View style={styles.texts}>
        {Boolean(overline) && (
          <ThemedText aria-live="polite" variant="badge" color="accentText" style={styles.overline}>
            {overline}
          </ThemedText>
        )}
        <HeroTitle title={title} />
        <ThemedText color="bodyText" numberOfLines={1}>
          {station ? formatStationDetails(station) : joinDetails(track.artist, track.album)}
        </ThemedText>
      </View>
      {track && <TrackSeekBar />}
      <TransportControls station={station} onStop={stopAndLeave} />
      <FocusGroup>
        <ChipGrid style={!isTv && styles.centredChips}>
          {hasQueue && <Chip icon="list" label={t('audio.queue')} onPress={openQueue} />}
          <SleepTimerButton />
          {track && <Chip icon="stop" label={t('audio.stop')} onPress={stopAndLeave} />}
        </ChipGrid>
      </FocusGroup>
      {track && isTv && <UpNextRow onPress={openQueue} />}
    </View>
  );
};

const useStyles = createStylesHook(({ isLandscapePhone }) => ({
  panel: { gap: isLandscapePhone ? 2 : 14 },
  texts: { gap: 2 },
  overline: { textTransform: 'uppercase', letterSpacing: 1 },
  centredChips: { justifyContent: 'center', marginHorizontal: -16 },
}));

export default NowPlayingPanel;
