import { t } from '../../i18n';
import { AboutScreen } from '../../screens/settings/AboutScreen';
import { CreditsScreen } from '../../screens/settings/CreditsScreen';
import { StorageUseScreen } from '../../screens/settings/StorageUseScreen';
import { renderStorageLayout } from '../layouts';
import { Stack } from '../Stack';

export type SettingsRouteParams = {
  About: undefined;
  Credits: undefined;
  StorageUse: undefined;
};

export const settingsRoutes = (
  <Stack.Group>
    <Stack.Screen
      name="About"
      component={AboutScreen}
      options={{ title: t('about.title') }}
    />
    <Stack.Screen
      name="Credits"
      component={CreditsScreen}
      options={{ title: t('about.creditsTitle') }}
    />
    <Stack.Screen
      name="StorageUse"
      component={StorageUseScreen}
      layout={renderStorageLayout}
      options={{ title: t('storageUse.title') }}
    />
  </Stack.Group>
);
