import { t } from '../../i18n';
import { MedicalCardScreen } from '../../screens/profile/MedicalCardScreen';
import { MedicalProfileScreen } from '../../screens/profile/MedicalProfileScreen';
import { RenameStickScreen } from '../../screens/stick/RenameStickScreen';
import { StickScreen } from '../../screens/stick/StickScreen';
import { renderStorageLayout } from '../layouts';
import { Stack } from '../Stack';

export type StickRouteParams = {
  Stick: undefined;
  RenameStick: undefined;
  MedicalProfile: undefined;
  MedicalCard: undefined;
};

export const stickRoutes = (
  <Stack.Group screenLayout={renderStorageLayout}>
    <Stack.Screen
      name="Stick"
      component={StickScreen}
      options={{ title: t('stick.title') }}
    />
    <Stack.Screen
      name="RenameStick"
      component={RenameStickScreen}
      options={{ title: t('stick.rename.title') }}
    />
    <Stack.Screen
      name="MedicalProfile"
      component={MedicalProfileScreen}
      options={{ title: t('profile.title') }}
    />
    <Stack.Screen
      name="MedicalCard"
      component={MedicalCardScreen}
      options={{ title: t('profile.card.title') }}
    />
  </Stack.Group>
);
