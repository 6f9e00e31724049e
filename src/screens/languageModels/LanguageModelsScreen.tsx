import { AppText } from '../../components/common/AppText';
import { Screen } from '../../components/common/Screen';
import { LowSpaceNotice } from '../../components/downloads/LowSpaceNotice';
import { ModelCard } from '../../components/languageModels/ModelCard';
import { t } from '../../i18n';
import { useLanguageModelStore } from '../../stores/languageModelStore';

export function LanguageModelsScreen() {
  const models = useLanguageModelStore(state => state.models);
  return (
    <Screen>
      <AppText color="mutedText">
        {t(
          models.length > 0
            ? 'languageModels.introduction'
            : 'languageModels.notConfigured',
        )}
      </AppText>
      <LowSpaceNotice />
      {models.map(model => (
        <ModelCard key={model.role} model={model} />
      ))}
    </Screen>
  );
}
