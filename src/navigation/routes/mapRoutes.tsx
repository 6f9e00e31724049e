import { t } from '../../i18n';
import type { Coordinates } from '../../models/location';
import type { Resource } from '../../models/resource';
import { OfflineRegionsScreen } from '../../screens/map/OfflineRegionsScreen';
import { RegionPickerScreen } from '../../screens/map/RegionPickerScreen';
import { renderStorageLayout } from '../layouts';
import { Stack } from '../Stack';

export interface MapTabParams {
  /** Centers the map here. */
  focus?: Coordinates;
  /** Opens its sheet. */
  resource?: Resource;
  isListVisible?: boolean;
}

export type MapRouteParams = {
  OfflineRegions: undefined;
  RegionPicker: { center: Coordinates } | undefined;
};

export const mapRoutes = (
  <Stack.Group screenLayout={renderStorageLayout}>
    <Stack.Screen
      name="OfflineRegions"
      component={OfflineRegionsScreen}
      options={{ title: t('regions.title') }}
    />
    <Stack.Screen
      name="RegionPicker"
      component={RegionPickerScreen}
      // The iOS back swipe would compete with panning the map.
      options={{ title: t('regions.chooseArea'), gestureEnabled: false }}
    />
  </Stack.Group>
);
