import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { t } from '../i18n';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { useIsStorageOpen } from '../stores/appStore';
import { useSetting } from '../stores/settingsStore';
import { useTheme, type Theme } from '../theme';
import { HEADER_OPTIONS } from './headerOptions';
import { alertRoutes } from './routes/alertRoutes';
import { cardRoutes } from './routes/cardRoutes';
import { guideRoutes } from './routes/guideRoutes';
import { languageModelRoutes } from './routes/languageModelRoutes';
import { mapRoutes } from './routes/mapRoutes';
import { sosRoutes } from './routes/sosRoutes';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';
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

export function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isOnboarded = useSetting('isOnboarded');
  // Without storage the app cannot know, and Home matters more than first run.
  const isFirstRun = useIsStorageOpen() && !isOnboarded;
  const navigationRef = useNavigationContainerRef<StackParams>();
  const [isReady, setIsReady] = useState(false);
  usePendingDestination(navigationRef, isReady);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={HEADER_OPTIONS}>
        {isFirstRun ? (
          <Stack.Screen
            name="Onboarding"
            component={OnboardingScreen}
            options={ROOT_SCREEN_OPTIONS}
          />
        ) : (
          <Stack.Screen
            name="Tabs"
            component={TabNavigator}
            options={ROOT_SCREEN_OPTIONS}
          />
        )}
        {alertRoutes}
        {cardRoutes}
        {guideRoutes}
        {languageModelRoutes}
        {mapRoutes}
        {sosRoutes}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
