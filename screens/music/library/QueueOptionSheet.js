import { useTranslation } from 'react-i18next';

import OptionSheet from '../../../components/overlay/OptionSheet';
import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../hooks/useToast';

const QueueOptionSheet = ({ title, trackIds, onClose }) => {
  const { t } = useTranslation();
  const { audio } = useServices();
  const { showToast } = useToast();

  const playNext = () => {
    showToast(t('music.playsNext', { title }));
    audio.playNext(trackIds);
  };
  const addToQueue = () => {
    showToast(t('music.addedToQueue', { title }));
    audio.addToQueue(trackIds);
  };

  return (
    <OptionSheet
      title={title}
      options={[
        { title: t('music.playNext'), icon: 'return-down-forward', onPress: playNext },
        { title: t('music.addToQueue'), icon: 'list', onPress: addToQueue },
      ]}
      onClose={onClose}
    />
  );
};

export default QueueOptionSheet;
