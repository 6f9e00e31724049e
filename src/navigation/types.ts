import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { GuideRouteParams } from './routes/guideRoutes';

export type TabParams = {
  Home: undefined;
  Assistant: undefined;
  Guides: undefined;
  Settings: undefined;
};

export type StackParams = GuideRouteParams & {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams>;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;
