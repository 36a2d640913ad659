import { useTranslation } from 'react-i18next';

import Chip from '../../components/controls/Chip';
import FocusGroup from '../../components/focus/FocusGroup';
import Banner from '../../components/status/Banner';
import { usePagePadding } from '../../hooks/usePagePadding';
import { createStylesHook } from '../../styles/createStylesHook';
import { getErrorText } from '../../utils/getErrorText';

/** Says that only saved recipes are available. `provider` is the result of useRecipeProvider. */
const ProviderBanner = ({ provider: { isOffline, isSyncing, error, retry } }) => {
  const { t } = useTranslation();
  const padding = usePagePadding();
  const styles = useStyles();

  if (!isOffline && !error) {
    return null;
  }
  return (
    <FocusGroup style={[styles.row, padding.horizontal]}>
      <Banner text={isOffline ? t('recipes.offline') : getErrorText(error)} style={styles.banner} />
      <Chip icon="refresh" label={t('common.retry')} isDisabled={isSyncing} onPress={retry} />
    </FocusGroup>
  );
};

const useStyles = createStylesHook(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingBottom: 8 },
  banner: { flex: 1 },
}));

export default ProviderBanner;
