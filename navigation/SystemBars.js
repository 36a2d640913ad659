import { StatusBar } from 'expo-status-bar';

import FullScreen from '../components/layout/FullScreen';
import { useTheme } from '../context/ThemeContext';

const SystemBars = () => {
  const { isDark, isTv } = useTheme();
  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {isTv && <FullScreen isLandscape />}
    </>
  );
};

export default SystemBars;
