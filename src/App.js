import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { NoticeHost } from './components/app/NoticeHost';
import { RenderRecoveryScreen, StorageRecoveryScreen } from './components/app/RecoveryScreen';
import { UnsavedDataBar } from './components/app/UnsavedDataBar';
import { ICON_FONT } from './components/common/Icon';
import { PaletteProvider, usePalette } from './contexts/PaletteContext';
import { ServicesContext } from './contexts/ServicesContext';
import { useRuntime } from './hooks/useRuntime';
import { RootNavigator } from './navigation/RootNavigator';

function RunningApp({ services, store }) {
  return (
    <StoreProvider store={store}>
      <ServicesContext value={services}>
        <ErrorBoundary FallbackComponent={RenderRecoveryScreen}>
          <RootNavigator />
        </ErrorBoundary>
        <UnsavedDataBar />
        <NoticeHost />
      </ServicesContext>
    </StoreProvider>
  );
}

function Startup({ platform }) {
  const { runtime, error, retry } = useRuntime(platform);
  const [isFontLoaded, fontError] = useFonts(ICON_FONT);
  const isReady = Boolean((runtime || error) && (isFontLoaded || fontError));

  useEffect(() => {
    if (isReady) platform.hideSplashScreen();
  }, [isReady, platform]);

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: usePalette().background }]}>
      {isReady &&
        (error ? (
          <StorageRecoveryScreen error={error} onRetry={retry} />
        ) : (
          <RunningApp {...runtime} />
        ))}
    </GestureHandlerRootView>
  );
}

/** The whole app. `platform` provides all access to the device. */
export function App({ platform }) {
  return (
    <SafeAreaProvider>
      <PaletteProvider>
        <StatusBar style="auto" />
        <Startup platform={platform} />
      </PaletteProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
