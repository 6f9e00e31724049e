import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, useState, type PropsWithChildren } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { StatusAnnouncer } from '../components/announcements/StatusAnnouncer';
import { CrashBoundary } from '../components/recovery/CrashBoundary';
import { t } from '../i18n';
import { RecoveryScreen } from '../screens/recovery/RecoveryScreen';
import { useTheme, type Theme } from '../theme';
import { HEADER_OPTIONS } from './headerOptions';
import { renderScreenLayout } from './layouts';
import { RootScreen } from './RootScreen';
import { alertRoutes } from './routes/alertRoutes';
import { cardRoutes } from './routes/cardRoutes';
import { guideRoutes } from './routes/guideRoutes';
import { languageModelRoutes } from './routes/languageModelRoutes';
import { mapRoutes } from './routes/mapRoutes';
import { settingsRoutes } from './routes/settingsRoutes';
import { sosRoutes } from './routes/sosRoutes';
import { stickRoutes } from './routes/stickRoutes';
import { Stack } from './Stack';
import type { StackParams } from './types';
import { usePendingDestination } from './usePendingDestination';

const ROOT_SCREEN_OPTIONS = { headerShown: false, title: t('common.appName') };

function createNavigationTheme({ isDark, colors }: Theme) {
  const { primary, page, card, text, border, sos } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary,
      background: page,
      card,
      text,
      border,
      notification: sos,
    },
  };
}

/** `children` is the bottom screen of the stack. */
function StackNavigator({ children }: PropsWithChildren) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef<StackParams>();
  const [isReady, setIsReady] = useState(false);
  usePendingDestination(navigationRef, isReady);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={HEADER_OPTIONS}
        screenLayout={renderScreenLayout}
      >
        <Stack.Screen name="Tabs" options={ROOT_SCREEN_OPTIONS}>
          {() => children}
        </Stack.Screen>
        {alertRoutes}
        {cardRoutes}
        {guideRoutes}
        {languageModelRoutes}
        {mapRoutes}
        {settingsRoutes}
        {sosRoutes}
        {stickRoutes}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** Replaces a navigator that crashed outside any screen, for example in a header. */
function RecoveryNavigator(props: FallbackProps) {
  return (
    <StackNavigator>
      <RecoveryScreen {...props} />
    </StackNavigator>
  );
}

export function RootNavigator() {
  return (
    <CrashBoundary FallbackComponent={RecoveryNavigator}>
      <StackNavigator>
        <RootScreen />
      </StackNavigator>
      <CrashBoundary fallback={null}>
        <StatusAnnouncer />
      </CrashBoundary>
    </CrashBoundary>
  );
}
