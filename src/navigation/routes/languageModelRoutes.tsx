import { t } from '../../i18n';
import { LanguageModelsScreen } from '../../screens/languageModels/LanguageModelsScreen';
import { renderStorageLayout } from '../layouts';
import { Stack } from '../Stack';

export type LanguageModelRouteParams = { LanguageModels: undefined };

export const languageModelRoutes = (
  <Stack.Screen
    name="LanguageModels"
    component={LanguageModelsScreen}
    layout={renderStorageLayout}
    options={{ title: t('languageModels.title') }}
  />
);
