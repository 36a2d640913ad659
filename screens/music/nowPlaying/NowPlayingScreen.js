import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';

import { useNowPlaying } from '../../../components/audio/useNowPlaying';
import Screen from '../../../components/layout/Screen';
import StatusView from '../../../components/status/StatusView';
import { useIsScreenActive } from '../../../context/ScreenContext';
import { DarkThemeProvider } from '../../../context/ThemeContext';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { ROUTES } from '../../../navigation/routeNames';
import NowPlayingLayout from './NowPlayingLayout';

const NowPlayingScreen = () => {
  const { t } = useTranslation();
  const nowPlaying = useNowPlaying();
  const isScreenActive = useIsScreenActive();
  const openTab = useOpenTab();

  return (
    <DarkThemeProvider>
      {isScreenActive && <StatusBar style="light" />}
      {nowPlaying ? (
        <NowPlayingLayout nowPlaying={nowPlaying} />
      ) : (
        <Screen title={t('audio.nowPlaying')}>
          <StatusView
            illustration="music"
            title={t('audio.emptyTitle')}
            message={t('audio.emptyMessage')}
            actions={[{ label: t('audio.browse'), onPress: () => openTab(ROUTES.music) }]}
          />
        </Screen>
      )}
    </DarkThemeProvider>
  );
};

export default NowPlayingScreen;
