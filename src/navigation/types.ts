import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AlertRouteParams } from './routes/alertRoutes';
import type { CardRouteParams } from './routes/cardRoutes';
import type { GuideRouteParams } from './routes/guideRoutes';
import type { LanguageModelRouteParams } from './routes/languageModelRoutes';
import type { MapRouteParams, MapTabParams } from './routes/mapRoutes';
import type { SettingsRouteParams } from './routes/settingsRoutes';
import type { SosRouteParams } from './routes/sosRoutes';
import type { StickRouteParams } from './routes/stickRoutes';

export type TabParams = {
  Home: undefined;
  Assistant: { shouldListen: boolean } | undefined;
  Guides: undefined;
  Map: MapTabParams | undefined;
  Alerts: undefined;
  Settings: undefined;
};

export type StackParams = AlertRouteParams &
  CardRouteParams &
  GuideRouteParams &
  LanguageModelRouteParams &
  MapRouteParams &
  SettingsRouteParams &
  SosRouteParams &
  StickRouteParams & {
    Tabs: NavigatorScreenParams<TabParams>;
  };

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;
