import { t } from '../../i18n';
import { UNIT_SYSTEMS } from '../../models/settings';
import { useSetting, useUpdateSettings } from '../../stores/settingsStore';
import { TilePicker } from './TilePicker';

export function UnitsPicker() {
  const updateSettings = useUpdateSettings();
  return (
    <TilePicker
      label={t('settings.unitsTitle')}
      options={UNIT_SYSTEMS.map(value => ({
        value,
        label: t(`settings.units.${value}`),
        icon: 'straighten',
      }))}
      selectedValue={useSetting('units')}
      onSelect={units => updateSettings({ units })}
    />
  );
}
