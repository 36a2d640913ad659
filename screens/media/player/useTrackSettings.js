import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSetting } from '../../../hooks/useSetting';
import { joinDetails } from '../../../utils/joinDetails';

const selectTracks = ({ audioTracks, audioTrack, subtitleTracks, subtitleTrack }) => ({
  audioTracks,
  audioTrack,
  subtitleTracks,
  subtitleTrack,
});

const toOptions = (choices, selectedValue, onChange) =>
  choices.map(({ value, ...rowProps }) => ({
    ...rowProps,
    isSelected: value === selectedValue,
    onPress: () => onChange(value),
  }));

/** Returns the menu's `settings`, each a set of ListRow props with `options` for an OptionSheet. */
export const useTrackSettings = (session) => {
  const { t } = useTranslation();
  const [subtitleSize, setSubtitleSize] = useSetting('subtitleSize');
  const { audioTracks, audioTrack, subtitleTracks, subtitleTrack } = useStore(
    session.store,
    useShallow(selectTracks),
  );
  // Android draws embedded subtitles itself, so size and delay apply to sidecars only.
  const hasSidecar = Boolean(subtitleTrack?.location);

  const toTrackChoice = (track, index) => ({
    value: track,
    title: joinDetails(
      track.languageName ?? t('player.trackNumber', { number: index + 1 }),
      track.isForced && t('player.forced'),
      track.isSdh && t('player.sdh'),
    ),
    detail: track.name,
  });
  const subtitleChoices = [
    { value: null, title: t('player.subtitlesOff') },
    ...subtitleTracks.map(toTrackChoice),
  ];
  const sizeChoices = [
    { value: 'small', title: t('player.sizeSmall') },
    { value: 'medium', title: t('player.sizeMedium') },
    { value: 'large', title: t('player.sizeLarge') },
    { value: 'extraLarge', title: t('player.sizeExtraLarge') },
  ];

  const settings = [
    audioTracks.length > 0 && {
      icon: 'volume-medium-outline',
      title: t('player.audio'),
      options: toOptions(audioTracks.map(toTrackChoice), audioTrack, session.selectAudioTrack),
    },
    {
      icon: 'chatbox-ellipses-outline',
      title: t('player.subtitles'),
      detail: subtitleTracks.length === 0 && t('player.noSubtitles'),
      detailLineCount: 4,
      options: toOptions(subtitleChoices, subtitleTrack, session.selectSubtitleTrack),
    },
    hasSidecar && {
      icon: 'text-outline',
      title: t('player.size'),
      options: toOptions(sizeChoices, subtitleSize, setSubtitleSize),
    },
  ];
  return { settings: settings.filter(Boolean), hasSidecar };
};
