import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useWatchedArea } from '../../stores/alertStore';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { RegionOverrideRow } from './RegionOverrideRow';

export function AreaSettings() {
  const navigation = useAppNavigation();
  const { countryCode, selectedNames } = useWatchedArea();
  return (
    <ListGroup title={t('alerts.settingsTitle')}>
      {countryCode !== null && (
        <ListRow
          icon="place"
          title={t('alerts.areas.title')}
          description={selectedNames.join('; ') || t('alerts.areas.noneChosen')}
          onPress={() => navigation.navigate('AlertAreas', { countryCode })}
        />
      )}
      <RegionOverrideRow />
    </ListGroup>
  );
}
