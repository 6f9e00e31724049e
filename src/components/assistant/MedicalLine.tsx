import { StyleSheet, View } from 'react-native';
import { useDialNumber } from '../../hooks/useDialNumber';
import { t } from '../../i18n';
import { useEmergencyNumber } from '../../stores/locationStore';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

/** One row, so that the first step stays in view on a small phone. */
export function MedicalLine() {
  const { number } = useEmergencyNumber();
  const dialNumber = useDialNumber();
  return (
    <View style={styles.row}>
      <AppText variant="label" tone="danger" style={styles.text}>
        {t('assistant.medicalLine')}
      </AppText>
      <Button
        variant="danger"
        icon="call"
        label={t('common.callNumber', { number })}
        onPress={() => dialNumber(number)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  text: { flexGrow: 1, flexBasis: 120 },
  button: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md },
});
