import { useTranslation } from 'react-i18next';

import { usePlayItem } from '../../hooks/usePlayItem';
import { useSetWatched } from '../../queries/playbackQueries';
import { formatEpisodeCode } from '../../utils/describeMedia';
import { joinDetails } from '../../utils/joinDetails';
import { isResumable } from '../../utils/playbackRules';
import OptionSheet from '../overlay/OptionSheet';

/** The long-press menu of a film or an episode. `extraOptions` follow the common ones. */
const ItemOptionSheet = ({ item, extraOptions = [], onClose }) => {
  const { t } = useTranslation();
  const playItem = usePlayItem();
  const setWatched = useSetWatched();

  return (
    <OptionSheet
      title={joinDetails(item.title, formatEpisodeCode(item))}
      options={[
        isResumable(item) && {
          title: t('media.startOver'),
          icon: 'refresh',
          onPress: () => playItem(item, { isStartingOver: true }),
        },
        {
          title: item.isWatched ? t('media.markUnwatched') : t('media.markWatched'),
          icon: item.isWatched ? 'eye-off-outline' : 'checkmark-circle-outline',
          onPress: () => setWatched({ items: [item], isWatched: !item.isWatched }),
        },
        ...extraOptions,
      ]}
      onClose={onClose}
    />
  );
};

export default ItemOptionSheet;
