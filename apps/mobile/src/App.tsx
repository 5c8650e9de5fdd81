import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogHost } from './components/dialogs/DialogHost';
import { EncodingDetector } from './components/EncodingDetector';
import { OverlayHost } from './components/overlay/OverlayHost';
import { SystemBars } from './components/SystemBars';
import { TextExtractor } from './components/TextExtractor';
import { ToastHost } from './components/ToastHost';
import type { DeviceParts } from './device/parts';
import { useConnection } from './hooks/useConnection';
import { useTheme } from './hooks/useTheme';
import { Navigation } from './navigation/Navigation';
import { ErrorBoundary } from './screens/failure/ErrorBoundary';
import { FailureScreen } from './screens/failure/FailureScreen';
import { fontFiles } from './theme/fontFiles';

// The splash stays until the stored theme is known, so that no frame is drawn in the wrong one.
void SplashScreen.preventAutoHideAsync();

export function App({ device }: { readonly device: DeviceParts }): ReactElement | null {
  const { colors } = useTheme();
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const connection = useConnection(device);
  const ready = connection.status !== 'opening' && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView style={[styles.app, { backgroundColor: colors.page }]}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <SystemBars />
          {connection.status === 'failed' ? (
            <FailureScreen
              title="Can't open your library"
              text={connection.reason}
              action="Try again"
              onAction={connection.retry}
            />
          ) : (
            <ErrorBoundary>
              <OverlayHost>
                <Navigation />
              </OverlayHost>
              <DialogHost />
              <ToastHost />
              <TextExtractor />
              <EncodingDetector />
            </ErrorBoundary>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});
