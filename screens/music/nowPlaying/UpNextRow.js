import { useTranslation } from 'react-i18next';

import ListRow from '../../../components/controls/ListRow';
import FocusGroup from '../../../components/focus/FocusGroup';
import ThemedText from '../../../components/ThemedText';
import { useUpcomingTracks } from '../../../queries/audioQueries';
import { createStylesHook } from '../../../styles/createStylesHook';
import { getTrackRowProps } from './trackRowProps';

/** The next track. It keeps its height on the last one, so that the controls do not move. */
const UpNextRow = ({ onPress }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const nextTrack = useUpcomingTracks(1).data?.[0]?.track;

  return (
    <FocusGroup style={styles.container}>
      <ThemedText variant="metadata" color="secondaryText">
        {t('audio.upNext')}
      </ThemedText>
      <ListRow
        title={t('audio.queueEmptyTitle')}
        {...(nextTrack ? getTrackRowProps(nextTrack) : { titleColor: 'secondaryText' })}
        style={styles.row}
        onPress={onPress}
      />
    </FocusGroup>
  );
};

const useStyles = createStylesHook(() => ({ container: { gap: 2 }, row: { minHeight: 56 } }));

export default UpNextRow;
