import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '../../context/AdaptersContext';
import { createStylesHook } from '../../styles/createStylesHook';
import { getErrorText } from '../../utils/getErrorText';
import FocusScope from '../focus/FocusScope';
import StatusView from './StatusView';

/** Replaces the whole app when it cannot start or render. StatusView props replace the defaults. */
const FailureView = ({ error, onRetry, ...statusProps }) => {
  const { t } = useTranslation();
  const { display } = useAdapters();
  const styles = useStyles();

  useEffect(() => display.hideSplashScreen(), [display]);

  return (
    <FocusScope>
      <View style={styles.page}>
        <StatusView
          illustration="error"
          title={t('errors.appFailed')}
          message={getErrorText(error)}
          actions={[{ label: t('errors.restart'), icon: 'refresh', onPress: onRetry }]}
          {...statusProps}
        />
      </View>
    </FocusScope>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
}));

export default FailureView;
