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

function ThemedApp() {
  const systemScheme = useColorScheme();
  const preference = useSetting('theme');
  const isDark =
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

export function App({ application }: { application: Application }) {
  return (
    <ApplicationContext value={application}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemedApp />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ApplicationContext>
  );
}
