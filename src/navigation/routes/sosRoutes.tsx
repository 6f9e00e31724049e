import { t } from '../../i18n';
import { IncomingSosScreen } from '../../screens/sos/IncomingSosScreen';
import { NearbySosScreen } from '../../screens/sos/NearbySosScreen';
import { SosDetailsScreen } from '../../screens/sos/SosDetailsScreen';
import { SosStatusScreen } from '../../screens/sos/SosStatusScreen';
import { Stack } from '../Stack';

export type SosRouteParams = {
  SosStatus: undefined;
  SosDetails: undefined;
  IncomingSos: { id: string };
  NearbySos: undefined;
};

/** These screens work without storage and before first run has finished. */
export const sosRoutes = (
  <Stack.Group>
    <Stack.Screen
      name="SosStatus"
      component={SosStatusScreen}
      options={{ title: t('sos.status.title') }}
    />
    <Stack.Screen
      name="SosDetails"
      component={SosDetailsScreen}
      options={{ title: t('sos.details.title') }}
    />
    <Stack.Screen
      name="IncomingSos"
      component={IncomingSosScreen}
      options={{ title: t('sos.incoming.title') }}
    />
    <Stack.Screen
      name="NearbySos"
      component={NearbySosScreen}
      options={{ title: t('sos.nearby.listTitle') }}
    />
  </Stack.Group>
);
