import { t } from '../../i18n';
import { listMissingModels } from '../../models/languageModel';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useLanguageModelStore } from '../../stores/languageModelStore';
import { ListRow } from '../common/ListRow';

/** The Settings entry. It is plain text when the build configures no model. */
export function ModelsRow() {
  const navigation = useAppNavigation();
  const models = useLanguageModelStore(state => state.models);
  const title = t('languageModels.title');
  if (models.length === 0) {
    return (
      <ListRow
        icon="memory"
        tone="neutral"
        title={title}
        description={t('languageModels.notConfigured')}
      />
    );
  }
  return (
    <ListRow
      icon="memory"
      title={title}
      description={t('languageModels.installedCount', {
        installedCount: models.length - listMissingModels(models).length,
        totalCount: models.length,
      })}
      onPress={() => navigation.navigate('LanguageModels')}
    />
  );
}
