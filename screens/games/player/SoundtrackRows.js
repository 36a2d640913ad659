import { useTranslation } from 'react-i18next';

import { useNowPlaying } from '../../../components/audio/useNowPlaying';
import ListRow from '../../../components/controls/ListRow';
import SwitchRow from '../../../components/controls/SwitchRow';
import { useServices } from '../../../context/ServicesContext';
import { useSetting } from '../../../hooks/useSetting';
import { useShuffleAll } from '../../../queries/musicQueries';

/** Plays the user's music or radio in place of the game's sound. useGameSession mutes the game. */
const SoundtrackRows = () => {
  const { t } = useTranslation();
  const { audio } = useServices();
  const nowPlaying = useNowPlaying();
  const shuffleAll = useShuffleAll();
  const [isEnabled, setIsEnabled] = useSetting('isSoundtrackEnabled');
  const isPlaying = Boolean(nowPlaying) && !nowPlaying.isPaused;

  const toggleMusic = () => (nowPlaying ? audio.togglePlayback() : shuffleAll());

  const changeSetting = (isOn) => {
    setIsEnabled(isOn);
    if (!isOn) audio.pause();
    else if (!isPlaying) toggleMusic();
  };

  return (
    <>
      <SwitchRow
        icon="musical-notes-outline"
        title={t('soundtrack.title')}
        detail={t('soundtrack.detail')}
        isOn={isEnabled}
        onChange={changeSetting}
      />
      {isEnabled && (
        <ListRow
          icon={isPlaying ? 'pause-circle-outline' : 'play-circle-outline'}
          title={isPlaying ? t('soundtrack.pause') : t('soundtrack.play')}
          detail={nowPlaying?.title}
          onPress={toggleMusic}
        />
      )}
    </>
  );
};

export default SoundtrackRows;
