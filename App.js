import './locales/initializeTranslations';

import { useFonts } from 'expo-font';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createFocusManager } from './components/focus/createFocusManager';
import { FocusManagerContext } from './components/focus/focusContexts';
import ErrorBoundary from './components/status/ErrorBoundary';
import { AdaptersContext } from './context/AdaptersContext';
import { ThemeProvider } from './context/ThemeContext';
import AppShell from './navigation/AppShell';
import ServicesProvider from './navigation/ServicesProvider';
import { FONT_ASSETS } from './styles/typography';

const App = ({ adapters }) => {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [focusManager] = useState(() => createFocusManager(adapters.focus.requestFocus));

  // The outer theme serves only the error screen, which may show before the settings have loaded.
  return (
    <AdaptersContext value={adapters}>
      <FocusManagerContext value={focusManager}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <ThemeProvider layout="automatic" appearance="system">
              <ErrorBoundary>
                <ServicesProvider>{(areFontsLoaded || fontError) && <AppShell />}</ServicesProvider>
              </ErrorBoundary>
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </FocusManagerContext>
    </AdaptersContext>
  );
};

export default App;
