import { sumBy } from 'es-toolkit';
import { t } from '../../i18n';
import { formatBytes } from '../../i18n/format';
import {
  listMissingModels,
  type LanguageModel,
} from '../../models/languageModel';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useLanguageModelStore } from '../../stores/languageModelStore';
import { useSetting } from '../../stores/settingsStore';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { describeModelState } from './describeModelState';

function describeOffer(models: LanguageModel[]) {
  if (models.some(model => model.state === 'loadFailed')) {
    return {
      title: t('languageModels.loadFailedTitle'),
      description: t('languageModels.loadFailedSummary'),
    };
  }
  const missingModels = listMissingModels(models);
  const startedModel = missingModels.find(model => model.state !== 'available');
  if (startedModel) {
    return {
      title: t('languageModels.unfinishedTitle'),
      description: describeModelState(startedModel),
    };
  }
  if (missingModels.length === 0) {
    return null;
  }
  const size = formatBytes(sumBy(missingModels, model => model.sizeBytes));
  return {
    title: t('languageModels.offerTitle'),
    description: t('languageModels.offerDescription', { size }),
  };
}

/** Says why the chat is answering without a configured model. Renders nothing when all are in use. */
export function ModelOffer() {
  const navigation = useAppNavigation();
  const models = useLanguageModelStore(state => state.models);
  const isLowBatteryMode = useSetting('isLowBatteryMode');
  if (isLowBatteryMode && models.some(model => model.role === 'instruct')) {
    return (
      <Notice
        tone="neutral"
        icon="battery-saver"
        message={t('languageModels.lowBattery')}
      />
    );
  }
  const offer = describeOffer(models);
  return (
    offer && (
      <ListGroup>
        <ListRow
          {...offer}
          icon="memory"
          onPress={() => navigation.navigate('LanguageModels')}
        />
      </ListGroup>
    )
  );
}
