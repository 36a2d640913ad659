import { useAdapters } from '../../context/AdaptersContext';
import { useTheme } from '../../context/ThemeContext';
import { createStylesHook } from '../../styles/createStylesHook';
import MiniPlayer from '../audio/MiniPlayer';
import ScreenFooter from './ScreenFooter';
import ScreenHeader from './ScreenHeader';

/**
 * The root of a screen. With a `title` it has a header, which takes the other props. `background`
 * is drawn behind everything, and `footer` is a row of buttons fixed at the bottom.
 */
const Screen = ({ title, background, footer, hasMiniPlayer = true, children, ...headerProps }) => {
  const { FocusGuide } = useAdapters().focus;
  const { isTv } = useTheme();
  const styles = useStyles();

  return (
    <FocusGuide autoFocus trapFocusUp trapFocusDown style={styles.screen}>
      {background}
      {title !== undefined && <ScreenHeader title={title} {...headerProps} />}
      {children}
      {!isTv && hasMiniPlayer && <MiniPlayer isAboveFooter={Boolean(footer)} />}
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </FocusGuide>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));

export default Screen;
