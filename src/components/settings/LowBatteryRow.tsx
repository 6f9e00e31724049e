import { StyleSheet } from 'react-native';
import { announceMessage } from '../../hooks/useAnnouncement';
import { t } from '../../i18n';
import { useSetting, useUpdateSettings } from '../../stores/settingsStore';
import { SPACING } from '../../theme';
import { AppText } from '../common/AppText';
import { SwitchRow } from '../common/ListRow';

export function LowBatteryRow() {
  const isOn = useSetting('isLowBatteryMode');
  const updateSettings = useUpdateSettings();
  const effects = t('settings.lowBattery.effects');
  const handleChange = (isLowBatteryMode: boolean) => {
    updateSettings({ isLowBatteryMode });
    if (isLowBatteryMode) {
      announceMessage(effects);
    }
  };
  return (
    <>
      <SwitchRow
        icon="battery-saver"
        tone={isOn ? 'warning' : 'info'}
        title={t('settings.lowBattery.title')}
        description={t('settings.lowBattery.description')}
        isOn={isOn}
        onChange={handleChange}
      />
      {isOn && (
        <AppText variant="secondary" tone="warning" style={styles.effects}>
          {effects}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  effects: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
