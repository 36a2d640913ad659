import { useState } from 'react';

import FullScreen from '../../../components/layout/FullScreen';
import { useIsScreenActive } from '../../../context/ScreenContext';
import { DarkThemeProvider } from '../../../context/ThemeContext';
import GamePlayer from './GamePlayer';

/** `route.params.slot` is the state to start from, if any. */
const GamePlayerScreen = ({ navigation, route }) => {
  const { gameId, slot: initialSlot = null } = route.params;
  const isScreenActive = useIsScreenActive();
  const [launch, setLaunch] = useState({ count: 1, slot: initialSlot });

  // A page plays one game once, so each launch mounts a new player.
  return (
    <DarkThemeProvider>
      {isScreenActive && <FullScreen />}
      <GamePlayer
        key={launch.count}
        gameId={gameId}
        slot={launch.slot}
        onRelaunch={(slot) => setLaunch({ count: launch.count + 1, slot })}
        onExit={() => navigation.isFocused() && navigation.goBack()}
      />
    </DarkThemeProvider>
  );
};

export default GamePlayerScreen;
