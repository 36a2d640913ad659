import { useEffect } from 'react';

import Toast from '../components/status/Toast';
import { useAdapters } from '../context/AdaptersContext';
import { ThemeProvider } from '../context/ThemeContext';
import { useSetting } from '../hooks/useSetting';
import FinishedTimers from './FinishedTimers';
import RootNavigator from './RootNavigator';
import SystemBars from './SystemBars';
import TouchModeView from './TouchModeView';
import { useAudioKeys } from './useAudioKeys';

/** The screens, and what is drawn over all of them. */
const AppShell = () => {
  const { display } = useAdapters();
  const [layout] = useSetting('layout');
  const [appearance] = useSetting('appearance');
  useAudioKeys();

  useEffect(() => display.hideSplashScreen(), [display]);

  return (
    <ThemeProvider layout={layout} appearance={appearance}>
      <SystemBars />
      <TouchModeView>
        <RootNavigator />
      </TouchModeView>
      <Toast />
      <FinishedTimers />
    </ThemeProvider>
  );
};

export default AppShell;
