import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

// Most reads finish sooner, and an indicator that flashes looks slower than none.
const INDICATOR_DELAY_MS = 150;

/** Shows `skeleton`, or else a spinner, once loading has taken a noticeable time. */
const LoadingView = ({ skeleton }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setIsVisible(true), INDICATOR_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <View role="progressbar" aria-label={t('common.loading')} style={styles.container}>
      {isVisible &&
        (skeleton ?? (
          <ActivityIndicator size="large" color={colors.accent} style={styles.spinner} />
        ))}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  spinner: { flex: 1 },
});

export default LoadingView;
