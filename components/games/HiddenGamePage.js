import { StyleSheet } from 'react-native';

import { useAdapters } from '../../context/AdaptersContext';

/** The view of `page` (see useGamePage) for a screen that only sends it commands. */
const HiddenGamePage = ({ page }) => {
  const { GameView } = useAdapters();
  return <GameView {...page.viewProps} style={styles.page} />;
};

const styles = StyleSheet.create({
  // A WebView with no area draws no frames, and the page polls gamepads once a frame.
  page: { position: 'absolute', width: 2, height: 2 },
});

export default HiddenGamePage;
