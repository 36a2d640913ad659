import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import Thumbnail from '../../../components/artwork/Thumbnail';
import ListRow from '../../../components/controls/ListRow';
import { useTheme } from '../../../context/ThemeContext';
import { useCandidateThumbnail } from '../../../queries/metadataQueries';
import { joinDetails } from '../../../utils/joinDetails';

const CandidateRow = ({ candidate, isCurrent, isSaving, onPress }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const thumbnail = useCandidateThumbnail(candidate);
  const { type, title, year, overview } = candidate;
  const facts = joinDetails(year, type === 'film' ? t('fixMatch.film') : t('media.show'));

  return (
    <ListRow
      label={joinDetails(title, facts, isCurrent && t('fixMatch.current'))}
      title={title}
      // The year tells namesakes apart, so a long title must not push it out of the row.
      detail={[facts, overview].filter(Boolean).join('\n')}
      detailLineCount={3}
      leading={<Thumbnail shape="poster" image={thumbnail} seed={title} />}
      trailingIcon={isCurrent && !isSaving ? 'checkmark-circle' : undefined}
      renderTrailing={() => isSaving && <ActivityIndicator color={colors.accent} />}
      aria-busy={isSaving}
      onPress={onPress}
    />
  );
};

export default CandidateRow;
