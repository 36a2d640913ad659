import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import ChoiceRow from '../../../components/controls/ChoiceRow';
import ListRow from '../../../components/controls/ListRow';
import Sheet from '../../../components/overlay/Sheet';
import { useSetting } from '../../../hooks/useSetting';
import { joinDetails } from '../../../utils/joinDetails';
import SubtitleDelayRow from './SubtitleDelayRow';

const selectTracks = ({ audioTracks, audioTrack, subtitleTracks, subtitleTrack }) => ({
  audioTracks,
  audioTrack,
  subtitleTracks,
  subtitleTrack,
});

const toChoices = (tracks, t) =>
  tracks.map((track, index) => ({
    value: track,
    title: joinDetails(
      track.languageName ?? t('player.trackNumber', { number: index + 1 }),
      track.isForced && t('player.forced'),
      track.isSdh && t('player.sdh'),
    ),
    detail: track.name,
  }));

const PlayerMenu = ({ session, onPlayNext, onClose }) => {
  const { t } = useTranslation();
  const [subtitleSize, setSubtitleSize] = useSetting('subtitleSize');
  const { audioTracks, audioTrack, subtitleTracks, subtitleTrack } = useStore(
    session.store,
    useShallow(selectTracks),
  );

  const openInOtherPlayer = () => {
    onClose();
    session.openInOtherPlayer();
  };

  return (
    <Sheet title={t('player.menu')} onClose={onClose}>
      {audioTracks.length > 0 && (
        <ChoiceRow
          icon="volume-medium-outline"
          title={t('player.audio')}
          choices={toChoices(audioTracks, t)}
          value={audioTrack}
          onChange={session.selectAudioTrack}
        />
      )}
      <ChoiceRow
        icon="chatbox-ellipses-outline"
        title={t('player.subtitles')}
        detail={subtitleTracks.length === 0 && t('player.noSubtitles')}
        choices={[
          { value: null, title: t('player.subtitlesOff') },
          ...toChoices(subtitleTracks, t),
        ]}
        value={subtitleTrack}
        onChange={session.selectSubtitleTrack}
      />
      {/* Android draws embedded subtitles itself, in the system's caption style. */}
      {Boolean(subtitleTrack?.location) && (
        <>
          <ChoiceRow
            icon="text-outline"
            title={t('player.size')}
            choices={[
              { value: 'small', title: t('player.sizeSmall') },
              { value: 'medium', title: t('player.sizeMedium') },
              { value: 'large', title: t('player.sizeLarge') },
              { value: 'extraLarge', title: t('player.sizeExtraLarge') },
            ]}
            value={subtitleSize}
            onChange={setSubtitleSize}
          />
          <SubtitleDelayRow session={session} />
        </>
      )}
      {onPlayNext && (
        <ListRow
          icon="play-skip-forward-outline"
          title={t('player.nextEpisode')}
          onPress={onPlayNext}
        />
      )}
      <ListRow
        icon="open-outline"
        title={t('player.openInOtherPlayer')}
        detail={t('player.openInOtherPlayerDetail')}
        onPress={openInOtherPlayer}
      />
    </Sheet>
  );
};

export default PlayerMenu;
