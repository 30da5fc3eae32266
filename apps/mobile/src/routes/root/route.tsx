import '@/global.css';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import { PixelifySans_700Bold } from '@expo-google-fonts/pixelify-sans/700Bold';
import { ICON_FONT, ThemeProvider } from '@stagecue/ui';
import { useFonts } from 'expo-font';
import { Slot } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Screen } from '@/components/screen';
import { startUp } from '@/start-up';
import { useApp } from '@/stores/app';
import { AppError } from './components/app-error';
import { OpenElsewhere, StartFailure } from './components/start-screens';

const FONTS = {
  PixelifyBold: PixelifySans_700Bold,
  JetBrainsMono: JetBrainsMono_400Regular,
  JetBrainsMonoBold: JetBrainsMono_700Bold,
  ...ICON_FONT,
};

preventAutoHideAsync();
// Before the first render, so the database opens while the fonts load.
startUp();

export function RootRoute() {
  const { phase, failure, appearance } = useApp();
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = appearance === 'auto' ? systemScheme : appearance;
  const [fontsLoaded, fontFailure] = useFonts(FONTS);
  const shown = fontsLoaded || fontFailure ? phase : 'opening';

  useEffect(() => {
    if (shown !== 'opening') hide();
  }, [shown]);

  return (
    <GestureHandlerRootView>
      <ThemeProvider scheme={scheme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <Screen>
          <ErrorBoundary FallbackComponent={AppError}>
            {shown === 'ready' && <Slot />}
            {shown === 'open-elsewhere' && <OpenElsewhere />}
            {shown === 'failed' && failure && (
              <StartFailure failure={failure} />
            )}
          </ErrorBoundary>
        </Screen>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
