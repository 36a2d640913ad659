import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Illustration from '../../../components/artwork/Illustration';
import FocusGroup from '../../../components/focus/FocusGroup';
import HiddenGamePage from '../../../components/games/HiddenGamePage';
import PageScrollView from '../../../components/layout/PageScrollView';
import Screen from '../../../components/layout/Screen';
import StatusView from '../../../components/status/StatusView';
import ThemedText from '../../../components/ThemedText';
import { useTheme } from '../../../context/ThemeContext';
import { useGamePage } from '../../../hooks/useGamePage';
import { useToast } from '../../../hooks/useToast';
import { createStylesHook } from '../../../styles/createStylesHook';
import ButtonMappingSheet from './ButtonMappingSheet';
import CapturePrompt from './CapturePrompt';
import ControllerRows from './ControllerRows';
import { useControllers } from './useControllers';

// Keeps the D-pad out of the hidden page.
const ALL_DIRECTIONS = ['up', 'down', 'left', 'right'];

/** Only a WebView can tell gamepads apart, so this holds a game page with no game. */
const ControllerSettings = ({ settings, onRetry }) => {
  const { t } = useTranslation();
  const { isTv, toDp } = useTheme();
  const { showToast, showError } = useToast();
  const styles = useStyles();
  const page = useGamePage();
  const controllers = useControllers(page, settings);

  const watchGamepads = useEffectEvent(() => {
    page.client.watchGamepads({ portHints: settings.bindings }).then(
      // Touch needs no focus, so on a phone the page can have it and notice gamepads at once.
      () => !isTv && page.requestFocus(),
      (error) => error.code !== 'pageClosed' && showError(error),
    );
    return page.client.subscribe(
      ({ type }) => type === 'tooManyGamepads' && showToast(t('controllers.tooMany')),
    );
  });
  useEffect(() => watchGamepads(), []);

  if (page.hasCrashed) {
    return (
      <Screen title={t('controllers.title')}>
        <StatusView
          illustration="error"
          title={t('errors.loadFailed')}
          message={t('gamePage.errors.pageUnavailable')}
          actions={[{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }]}
        />
      </Screen>
    );
  }

  return (
    <>
      <HiddenGamePage page={page} />
      <FocusGroup trappedDirections={ALL_DIRECTIONS} style={styles.screen}>
        <Screen title={t('controllers.title')}>
          <PageScrollView contentStyle={styles.content}>
            <FocusGroup style={styles.rows}>
              <ControllerRows controllers={controllers} />
            </FocusGroup>
            <View style={styles.help}>
              <Illustration name="controller" size={toDp(isTv ? 160 : 120)} />
              <ThemedText color="secondaryText" style={styles.helpText}>
                {t('controllers.help')}
              </ThemedText>
            </View>
          </PageScrollView>
        </Screen>
      </FocusGroup>
      {controllers.remappedGamepad && !controllers.isCapturing && (
        <ButtonMappingSheet controllers={controllers} />
      )}
      {controllers.isCapturing && (
        <CapturePrompt capture={controllers.capture} onCancel={controllers.cancelCapture} />
      )}
    </>
  );
};

const useStyles = createStylesHook(({ isTv }) => ({
  screen: { flex: 1 },
  content: isTv ? { flexDirection: 'row', alignItems: 'flex-start', gap: 56 } : { gap: 24 },
  rows: isTv ? { flex: 3 } : {},
  help: { alignItems: 'center', gap: 8, ...(isTv && { flex: 2, paddingTop: 16 }) },
  helpText: { textAlign: 'center' },
}));

export default ControllerSettings;
