import { t } from '../../i18n';
import { AlertAreasScreen } from '../../screens/alerts/AlertAreasScreen';
import { AlertDetailScreen } from '../../screens/alerts/AlertDetailScreen';
import { RegionOverrideScreen } from '../../screens/alerts/RegionOverrideScreen';
import { renderStorageLayout } from '../layouts';
import { Stack } from '../Stack';

export type AlertRouteParams = {
  AlertDetail: { alertKey: string };
  AlertAreas: { countryCode: string };
  RegionOverride: undefined;
};

export const alertRoutes = (
  <Stack.Group screenLayout={renderStorageLayout}>
    <Stack.Screen
      name="AlertDetail"
      component={AlertDetailScreen}
      options={{ title: t('alerts.detailTitle') }}
    />
    <Stack.Screen
      name="AlertAreas"
      component={AlertAreasScreen}
      options={{ title: t('alerts.areas.title') }}
    />
    <Stack.Screen
      name="RegionOverride"
      component={RegionOverrideScreen}
      options={{ title: t('alerts.region.title') }}
    />
  </Stack.Group>
);
