import { useState } from 'react';
import { createStore } from 'zustand';

import FocusScrollView from '../../components/focus/FocusScrollView';
import Screen from '../../components/layout/Screen';
import { createStylesHook } from '../../styles/createStylesHook';
import HomeRows from './HomeRows';
import TvHero from './TvHero';

const TvHomeLayout = ({ rows }) => {
  const styles = useStyles();
  // In a store, so that a D-pad move renders the hero and not the rows.
  const [focusStore] = useState(() => createStore(() => ({ position: null })));

  return (
    <Screen>
      <TvHero rows={rows} focusStore={focusStore} />
      <FocusScrollView contentContainerStyle={styles.content}>
        <HomeRows rows={rows} onFocusEntry={(position) => focusStore.setState({ position })} />
      </FocusScrollView>
    </Screen>
  );
};

const useStyles = createStylesHook(() => ({
  // Lets the last row scroll up to where the others rest.
  content: { paddingBottom: 130 },
}));

export default TvHomeLayout;
