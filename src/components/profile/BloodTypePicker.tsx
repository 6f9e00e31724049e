import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { formatBloodType } from '../../i18n/formatBloodType';
import { BLOOD_TYPES, type BloodType } from '../../models/profile';
import { SPACING } from '../../theme';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';

interface BloodTypePickerProps {
  value: BloodType | null;
  onChange(value: BloodType | null): void;
}

export function BloodTypePicker({ value, onChange }: BloodTypePickerProps) {
  return (
    <View>
      <AppText variant="label">{t('profile.fields.bloodType')}</AppText>
      <View
        role="radiogroup"
        aria-label={t('profile.fields.bloodType')}
        style={styles.options}
      >
        {BLOOD_TYPES.map(bloodType => (
          <Chip
            key={bloodType}
            role="radio"
            text={bloodType.replace('-', '−')}
            label={formatBloodType(bloodType)}
            isSelected={bloodType === value}
            onPress={() => onChange(bloodType)}
          />
        ))}
        <Chip
          role="radio"
          text={t('profile.unknownBloodType')}
          isSelected={value === null}
          onPress={() => onChange(null)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
