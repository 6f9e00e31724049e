import { RegionOverrideRow } from '../../components/alerts/RegionOverrideRow';
import { ListGroup } from '../../components/common/ListGroup';
import { StorageFailureNotice } from '../../components/common/RequireStorage';
import { Screen } from '../../components/common/Screen';
import { ModelsRow } from '../../components/languageModels/ModelsRow';
import { AnalyticsRow } from '../../components/settings/AnalyticsRow';
import { PermissionRow } from '../../components/settings/PermissionRow';
import { ThemePicker } from '../../components/settings/ThemePicker';
import { WipeRow } from '../../components/settings/WipeRow';
import { t } from '../../i18n';
import { PERMISSION_NAMES } from '../../models/permission';
import { useIsStorageOpen } from '../../stores/appStore';

export function SettingsScreen() {
  const isStorageOpen = useIsStorageOpen();
  return (
    <Screen>
      <StorageFailureNotice />
      {isStorageOpen && (
        <ListGroup title={t('settings.appearance')}>
          <ThemePicker />
        </ListGroup>
      )}
      {isStorageOpen && (
        <ListGroup title={t('alerts.title')}>
          <RegionOverrideRow />
        </ListGroup>
      )}
      {isStorageOpen && (
        <ListGroup title={t('common.tabs.assistant')}>
          <ModelsRow />
        </ListGroup>
      )}
      <ListGroup title={t('settings.permissions')}>
        {PERMISSION_NAMES.map(name => (
          <PermissionRow key={name} name={name} />
        ))}
      </ListGroup>
      <ListGroup title={t('settings.privacy')}>
        {isStorageOpen && <AnalyticsRow />}
        <WipeRow />
      </ListGroup>
    </Screen>
  );
}
