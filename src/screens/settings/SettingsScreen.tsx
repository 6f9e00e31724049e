import { RegionOverrideRow } from '../../components/alerts/RegionOverrideRow';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { StorageFailureNotice } from '../../components/common/RequireStorage';
import { Screen } from '../../components/common/Screen';
import { ModelsRow } from '../../components/languageModels/ModelsRow';
import { ProfileRow } from '../../components/profile/ProfileRow';
import { AnalyticsRow } from '../../components/settings/AnalyticsRow';
import { LowBatteryRow } from '../../components/settings/LowBatteryRow';
import { PermissionRow } from '../../components/settings/PermissionRow';
import { ThemePicker } from '../../components/settings/ThemePicker';
import { UnitsPicker } from '../../components/settings/UnitsPicker';
import { WipeRow } from '../../components/settings/WipeRow';
import { StickRow } from '../../components/stick/StickRow';
import { t } from '../../i18n';
import { GENERAL_PERMISSION_NAMES } from '../../models/permission';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useIsStorageOpen } from '../../stores/appStore';

export function SettingsScreen() {
  const navigation = useAppNavigation();
  const isStorageOpen = useIsStorageOpen();
  return (
    <Screen>
      <StorageFailureNotice />
      <ListGroup title={t('settings.emergency')}>
        {isStorageOpen && <ProfileRow />}
        {isStorageOpen && <StickRow />}
        <LowBatteryRow />
      </ListGroup>
      {isStorageOpen && (
        <ListGroup title={t('settings.appearance')}>
          <ThemePicker />
        </ListGroup>
      )}
      {isStorageOpen && (
        <ListGroup title={t('settings.unitsAndRegion')}>
          <UnitsPicker />
          <RegionOverrideRow />
        </ListGroup>
      )}
      {isStorageOpen && (
        <ListGroup title={t('common.tabs.assistant')}>
          <ModelsRow />
        </ListGroup>
      )}
      <ListGroup title={t('settings.permissions')}>
        {GENERAL_PERMISSION_NAMES.map(name => (
          <PermissionRow key={name} name={name} />
        ))}
      </ListGroup>
      <ListGroup title={t('settings.privacy')}>
        {isStorageOpen && <AnalyticsRow />}
        {isStorageOpen && (
          <ListRow
            icon="storage"
            title={t('storageUse.title')}
            description={t('storageUse.description')}
            onPress={() => navigation.navigate('StorageUse')}
          />
        )}
        <ListRow
          icon="info-outline"
          title={t('about.title')}
          description={t('about.description')}
          onPress={() => navigation.navigate('About')}
        />
        <WipeRow />
      </ListGroup>
    </Screen>
  );
}
