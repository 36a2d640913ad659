import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { usePlayback } from '../../queries/audioQueries';
import IconButton from '../controls/IconButton';

const PlayPauseButton = (buttonProps) => {
  const { t } = useTranslation();
  const { audio } = useServices();
  const isPaused = usePlayback(({ status }) => status === 'paused');

  return (
    <IconButton
      icon={isPaused ? 'play' : 'pause'}
      label={isPaused ? t('audio.play') : t('audio.pause')}
      onPress={audio.togglePlayback}
      {...buttonProps}
    />
  );
};

export default PlayPauseButton;
