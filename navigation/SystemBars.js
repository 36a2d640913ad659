import { StatusBar } from 'expo-status-bar';

import FullScreen from '../components/layout/FullScreen';
import { useAdapters } from '../context/AdaptersContext';
import { useTheme } from '../context/ThemeContext';

const SystemBars = () => {
  const { ThemedNavigationBar } = useAdapters().display;
  const { isDark, isTv } = useTheme();
  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ThemedNavigationBar isDark={isDark} />
      {isTv && <FullScreen isLandscape />}
    </>
  );
};

export default SystemBars;
