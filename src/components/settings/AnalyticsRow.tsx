import { t } from '../../i18n';
import { useSetting, useUpdateSettings } from '../../stores/settingsStore';
import { SwitchRow } from '../common/ListRow';

export function AnalyticsRow() {
  const updateSettings = useUpdateSettings();
  return (
    <SwitchRow
      icon="bug-report"
      title={t('settings.analytics')}
      description={t('settings.analyticsDescription')}
      isOn={useSetting('analytics')}
      onChange={analytics => updateSettings({ analytics })}
    />
  );
}
