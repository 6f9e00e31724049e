import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ToastHost } from './src/components/common/ToastHost';
import { RootNavigator } from './src/navigation/RootNavigator';
import { LaunchScreen } from './src/screens/onboarding/LaunchScreen';
import type { Application } from './src/services/app/Application';
import { ApplicationContext, useAppStore } from './src/stores/appStore';
import { useSetting } from './src/stores/settingsStore';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from './src/theme';
import { scrubError } from './src/utils/scrubError';

function ThemedApp() {
  const systemScheme = useColorScheme();
  const preference = useSetting('theme');
  const isLowBatteryMode = useSetting('isLowBatteryMode');
  const isDark =
    isLowBatteryMode ||
    (preference === 'system' ? systemScheme : preference) === 'dark';
  const isLaunching = useAppStore(state => state.isLaunching);
  const generation = useAppStore(state => state.generation);
  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar
        barStyle={isDark || isLaunching ? 'light-content' : 'dark-content'}
      />
      {isLaunching ? <LaunchScreen /> : <RootNavigator key={generation} />}
      <ToastHost />
    </ThemeContext>
  );
}

/** React Native copies the message of an uncaught render error into the native crash. */
function rethrowScrubbedError({ error }: FallbackProps): never {
  throw scrubError(error);
}

export function App({ application }: { application: Application }) {
  return (
    <ApplicationContext value={application}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ErrorBoundary fallbackRender={rethrowScrubbedError}>
            <ThemedApp />
          </ErrorBoundary>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ApplicationContext>
  );
}
