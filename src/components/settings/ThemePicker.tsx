import { t } from '../../i18n';
import { THEME_PREFERENCES } from '../../models/settings';
import { useSetting, useUpdateSettings } from '../../stores/settingsStore';
import { TilePicker } from './TilePicker';

const THEME_ICONS = {
  light: 'light-mode',
  dark: 'dark-mode',
  system: 'brightness-auto',
} as const;

export function ThemePicker() {
  const isLowBatteryMode = useSetting('isLowBatteryMode');
  const updateSettings = useUpdateSettings();
  return (
    <TilePicker
      label={t('settings.appearance')}
      options={THEME_PREFERENCES.map(value => ({
        value,
        label: t(`settings.theme.${value}`),
        icon: THEME_ICONS[value],
      }))}
      selectedValue={useSetting('theme')}
      onSelect={theme => updateSettings({ theme })}
      caption={isLowBatteryMode ? t('settings.themeOverridden') : undefined}
    />
  );
}
