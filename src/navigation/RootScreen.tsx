import { isOutgoingSosActive } from '../models/sos';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { useIsStorageOpen } from '../stores/appStore';
import { useSetting } from '../stores/settingsStore';
import { useSosStore } from '../stores/sosStore';
import { TabNavigator } from './TabNavigator';

/** First run and the tabs share one route, so a screen stacked on either keeps its way back. */
export function RootScreen() {
  const isOnboarded = useSetting('isOnboarded');
  // Without storage the app cannot know, and Home matters more than first run.
  const isFirstRun = useIsStorageOpen() && !isOnboarded;
  const isSendingSos = useSosStore(
    ({ outgoing, holdSecondsLeft }) =>
      holdSecondsLeft !== null || isOutgoingSosActive(outgoing),
  );
  return isFirstRun && !isSendingSos ? <OnboardingScreen /> : <TabNavigator />;
}
