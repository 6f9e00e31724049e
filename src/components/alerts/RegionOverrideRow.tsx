import { t } from '../../i18n';
import { getCountryName } from '../../models/country';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useSetting } from '../../stores/settingsStore';
import { ListRow } from '../common/ListRow';

export function RegionOverrideRow() {
  const navigation = useAppNavigation();
  const regionOverride = useSetting('regionOverride');
  return (
    <ListRow
      icon="public"
      title={t('alerts.region.title')}
      description={
        regionOverride
          ? getCountryName(regionOverride)
          : t('alerts.region.automatic')
      }
      onPress={() => navigation.navigate('RegionOverride')}
    />
  );
}
