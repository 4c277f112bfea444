import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/common/ErrorBoundary';
import { queryClient } from './src/app/queryClient';
import { Root } from './src/navigation/Root';
import { PreviewFrame } from './src/components/preview/PreviewFrame';
import { loadSettings } from './src/stores/settings';
import { FONT_FILES, useIsDark } from './src/theme';

// The splash stays until there are fonts and a theme to draw the first screen with.
void preventAutoHideAsync();

export function App(): ReactElement | null {
  const [hasFonts, fontError] = useFonts({ ...FONT_FILES, ...Ionicons.font });
  const [hasSettings, setHasSettings] = useState(false);
  const isDark = useIsDark();
  useEffect(() => void loadSettings().then(() => setHasSettings(true)), []);

  const isReady = hasSettings && (hasFonts || fontError !== null);
  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        <PreviewFrame>
          <ErrorBoundary>
            <Root />
          </ErrorBoundary>
        </PreviewFrame>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
