import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import PillButton from '../../../components/controls/PillButton';
import FocusScope from '../../../components/focus/FocusScope';
import HiddenGamePage from '../../../components/games/HiddenGamePage';
import ThemedText from '../../../components/ThemedText';
import { useTheme } from '../../../context/ThemeContext';
import { useBackKey } from '../../../hooks/useBackKey';
import { useGamePage } from '../../../hooks/useGamePage';
import { useWindowPadding } from '../../../hooks/usePagePadding';
import { createStylesHook } from '../../../styles/createStylesHook';
import GamepadDiagram from './GamepadDiagram';
import { useGamepadTest } from './useGamepadTest';

/**
 * Covers the screen with a live view of a gamepad. Only a focused page receives gamepad input, so
 * this is not a dialog and holds nothing focusable. Its scope returns focus afterwards.
 */
const GamepadTest = ({ onFinish }) => {
  const { t } = useTranslation();
  const { isLandscape, isTv, toDp, window } = useTheme();
  const padding = useWindowPadding();
  const styles = useStyles();
  const page = useGamePage();
  const { gamepads, seenControls, remainingSec, finish } = useGamepadTest(page, onFinish);
  useBackKey(finish);
  const gamepad = gamepads.at(-1);

  return (
    <FocusScope>
      <HiddenGamePage page={page} />
      <View style={styles.cover}>
        <ScrollView
          focusable={false}
          contentContainerStyle={[
            styles.content,
            padding.horizontal,
            { paddingTop: padding.top, paddingBottom: padding.bottom },
          ]}
        >
          <GamepadDiagram
            seenControls={seenControls}
            width={toDp(window.width * (isLandscape ? 0.4 : 0.8))}
          />
          <View style={styles.texts}>
            <ThemedText role="heading" variant="title" aria-live="polite" style={styles.text}>
              {gamepad
                ? t('systemCheck.gamepadSeen', { port: gamepad.port, name: gamepad.deviceName })
                : t('systemCheck.gamepadPrompt')}
            </ThemedText>
            <ThemedText color="secondaryText" style={styles.text}>
              {t('systemCheck.gamepadHelp')}
            </ThemedText>
            <ThemedText variant="heading" aria-live="polite">
              {t('systemCheck.gamepadControlCount', { count: seenControls.length })}
            </ThemedText>
            <ThemedText color="secondaryText" isTabular style={styles.text}>
              {t('systemCheck.gamepadCountdown', { seconds: remainingSec })}
            </ThemedText>
            {!isTv && (
              <PillButton
                label={t('systemCheck.done')}
                isFocusable={false}
                style={styles.button}
                onPress={finish}
              />
            )}
          </View>
        </ScrollView>
      </View>
    </FocusScope>
  );
};

const useStyles = createStylesHook(({ colors, isLandscape }) => ({
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    flexDirection: isLandscape ? 'row' : 'column',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
  },
  texts: { flexShrink: 1, alignItems: 'center', gap: 14, maxWidth: 360 },
  text: { textAlign: 'center' },
  button: { minWidth: 160 },
}));

export default GamepadTest;
