import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAdapters } from '../../context/AdaptersContext';
import { useTheme } from '../../context/ThemeContext';
import { createStylesHook } from '../../styles/createStylesHook';
import { getErrorText } from '../../utils/getErrorText';
import FocusScope from '../focus/FocusScope';
import StatusView from './StatusView';

/** Replaces the whole app when it cannot start or render. StatusView props replace the defaults. */
const FailureView = ({ error, onRetry, ...statusProps }) => {
  const { t } = useTranslation();
  const { display } = useAdapters();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  useEffect(() => display.hideSplashScreen(), [display]);

  return (
    <FocusScope>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <View style={[styles.page, { paddingTop: insets.top }]}>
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
