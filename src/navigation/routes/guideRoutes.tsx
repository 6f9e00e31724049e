import { t } from '../../i18n';
import type { Citation } from '../../models/chat';
import type { GuideReference } from '../../models/guide';
import { GuideDetailScreen } from '../../screens/guides/GuideDetailScreen';
import { PackDetailScreen } from '../../screens/guides/PackDetailScreen';
import { renderStorageLayout } from '../layouts';
import { Stack } from '../Stack';

export type GuideRouteParams = {
  PackDetail: { packId: string };
  /** `citation` is shown when the guide no longer contains what it quoted. */
  GuideDetail: GuideReference & { citation?: Citation };
};

export const guideRoutes = (
  <Stack.Group>
    <Stack.Screen
      name="PackDetail"
      component={PackDetailScreen}
      layout={renderStorageLayout}
      options={{ title: t('guides.packTitle') }}
    />
    <Stack.Screen
      name="GuideDetail"
      component={GuideDetailScreen}
      options={{ title: t('guides.guideTitle') }}
    />
  </Stack.Group>
);
