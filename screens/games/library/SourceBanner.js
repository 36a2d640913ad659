import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Banner from '../../../components/status/Banner';
import { usePagePadding } from '../../../hooks/usePagePadding';
import { createStylesHook } from '../../../styles/createStylesHook';

const MESSAGE_KEYS = { unreachable: 'games.unreachable', accessNeeded: 'games.accessNeeded' };

/** Names the first of `sources` that cannot be read. */
const SourceBanner = ({ sources }) => {
  const { t } = useTranslation();
  const padding = usePagePadding();
  const styles = useStyles();
  const source = sources.find(({ status }) => status in MESSAGE_KEYS);

  return source ? (
    <View style={[styles.frame, padding.horizontal]}>
      <Banner icon="alert-circle" text={t(MESSAGE_KEYS[source.status], { label: source.label })} />
    </View>
  ) : null;
};

const useStyles = createStylesHook(() => ({ frame: { paddingTop: 2, paddingBottom: 8 } }));

export default SourceBanner;
