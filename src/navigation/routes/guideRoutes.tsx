import { t } from '../../i18n';
import type { GuideReference } from '../../models/guide';
import { GuideDetailScreen } from '../../screens/guides/GuideDetailScreen';
import { PackDetailScreen } from '../../screens/guides/PackDetailScreen';
import { renderStorageLayout } from '../layouts';
import { Stack } from '../Stack';

export type GuideRouteParams = {
  PackDetail: { packId: string };
  GuideDetail: GuideReference;
};

export const guideRoutes = (
  <Stack.Group screenLayout={renderStorageLayout}>
    <Stack.Screen
      name="PackDetail"
      component={PackDetailScreen}
      options={{ title: t('guides.packTitle') }}
    />
    <Stack.Screen
      name="GuideDetail"
      component={GuideDetailScreen}
      options={{ title: t('guides.guideTitle') }}
    />
  </Stack.Group>
);
