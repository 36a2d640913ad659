import { usePagePadding } from '../../hooks/usePagePadding';
import { createStylesHook } from '../../styles/createStylesHook';
import FocusGroup from '../focus/FocusGroup';
import FocusScrollView from '../focus/FocusScrollView';

/** A row of chips that scrolls to the edges of the screen. */
const ChipRow = ({ style, children }) => {
  const styles = useStyles();
  const padding = usePagePadding();

  return (
    <FocusGroup trappedDirections={['right']} style={style}>
      <FocusScrollView horizontal contentContainerStyle={[styles.content, padding.horizontal]}>
        {children}
      </FocusScrollView>
    </FocusGroup>
  );
};

const useStyles = createStylesHook(() => ({
  content: { flexGrow: 1, alignItems: 'center', gap: 10 },
}));

export default ChipRow;
