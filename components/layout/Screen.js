import { KeyboardAvoidingView } from 'react-native';

import { useAdapters } from '../../context/AdaptersContext';
import { useTheme } from '../../context/ThemeContext';
import { createStylesHook } from '../../styles/createStylesHook';
import MiniPlayer from '../audio/MiniPlayer';
import TimerBadge from '../timers/TimerBadge';
import TimerBar from '../timers/TimerBar';
import ScreenFooter from './ScreenFooter';
import ScreenHeader from './ScreenHeader';

/**
 * The root of a screen. With a `title` it has a header, which takes the other props. `background`
 * is drawn behind everything, `children` stay above the keyboard, and `footer` is a row of buttons
 * at the bottom. A player sets `hasMiniPlayer` to false, and shows a running timer only as a badge.
 */
const Screen = ({ title, background, footer, hasMiniPlayer = true, children, ...headerProps }) => {
  const { FocusGuide } = useAdapters().focus;
  const { isTv } = useTheme();
  const styles = useStyles();

  return (
    <FocusGuide autoFocus trapFocusUp trapFocusDown style={styles.screen}>
      {background}
      {title !== undefined && <ScreenHeader title={title} {...headerProps} />}
      {/* Android does not resize an edge-to-edge window for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {children}
      </KeyboardAvoidingView>
      {!isTv && hasMiniPlayer && (
        <>
          <TimerBar isAboveFooter={Boolean(footer)} />
          <MiniPlayer isAboveFooter={Boolean(footer)} />
        </>
      )}
      {!hasMiniPlayer && <TimerBadge />}
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </FocusGuide>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
}));

export default Screen;
