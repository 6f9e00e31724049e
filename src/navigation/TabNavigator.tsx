import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { ClearChatButton } from '../components/assistant/ClearChatButton';
import { ConnectivityBadge } from '../components/home/ConnectivityBadge';
import { SosBanners } from '../components/sos/SosBanners';
import { StickBanner } from '../components/stick/StickBanner';
import { t } from '../i18n';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { AssistantScreen } from '../screens/assistant/AssistantScreen';
import { LibraryScreen } from '../screens/guides/LibraryScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useIsStorageOpen } from '../stores/appStore';
import { HEADER_OPTIONS } from './headerOptions';
import { renderScreenLayout, renderStorageLayout } from './layouts';
import { TabBar, TABS } from './TabBar';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

const renderTabBar = (props: BottomTabBarProps) => (
  <>
    <SosBanners />
    <StickBanner />
    <TabBar {...props} />
  </>
);
const renderConnectivityBadge = () => <ConnectivityBadge />;
const renderClearChatButton = () => <ClearChatButton />;

export function TabNavigator() {
  const isStorageOpen = useIsStorageOpen();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={({ route }) => ({
        ...HEADER_OPTIONS,
        title: TABS[route.name].label,
      })}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={{
          title: t('common.appName'),
          headerRight: renderConnectivityBadge,
        }}
      />
      <Tab.Screen
        name="Assistant"
        component={AssistantScreen}
        options={{
          headerRight: isStorageOpen ? renderClearChatButton : undefined,
        }}
        layout={renderStorageLayout}
      />
      <Tab.Screen
        name="Guides"
        component={LibraryScreen}
        layout={renderStorageLayout}
      />
      <Tab.Screen
        name="Map"
        component={MapScreen}
        layout={renderStorageLayout}
      />
      <Tab.Screen
        name="Alerts"
        component={AlertsScreen}
        layout={renderStorageLayout}
      />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
