import { StyleSheet, View } from 'react-native';

import FullScreen from '../../../components/layout/FullScreen';
import QueryView from '../../../components/status/QueryView';
import TimerBadge from '../../../components/timers/TimerBadge';
import { useIsScreenActive } from '../../../context/ScreenContext';
import { DarkThemeProvider, useTheme } from '../../../context/ThemeContext';
import { usePlayable } from '../../../queries/playerQueries';
import { BRAND_COLORS } from '../../../styles/colors';
import { MINIMUM_TOUCH_SIZE } from '../../../styles/metrics';
import { useMissingTitleStatus } from '../useMissingTitleStatus';
import RetryablePlayback from './RetryablePlayback';

const PlayerScreen = ({ route }) => {
  const missingStatus = useMissingTitleStatus();
  const { isTv } = useTheme();
  const isScreenActive = useIsScreenActive();
  const { itemId, isStartingOver } = route.params;
  const playableQuery = usePlayable(itemId);

  return (
    <DarkThemeProvider>
      <View style={styles.screen}>
        {isScreenActive && <FullScreen isLandscape={!isTv} />}
        <QueryView query={playableQuery} emptyStatus={missingStatus}>
          {(playable) => (
            <RetryablePlayback
              key={playable.item.id}
              playable={playable}
              isStartingOver={isStartingOver}
              onReload={playableQuery.refetch}
            />
          )}
        </QueryView>
        <TimerBadge style={!isTv && styles.badgeBelowHeader} />
      </View>
    </DarkThemeProvider>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: BRAND_COLORS.black },
  badgeBelowHeader: { marginTop: MINIMUM_TOUCH_SIZE + 4 },
});

export default PlayerScreen;
