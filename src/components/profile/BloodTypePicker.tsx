import { View } from 'react-native';
import { t } from '../../i18n';
import { formatBloodType } from '../../i18n/formatBloodType';
import { BLOOD_TYPES, type BloodType } from '../../models/profile';
import { AppText } from '../common/AppText';
import { RadioChips } from '../common/RadioChips';

interface BloodTypePickerProps {
  value: BloodType | null;
  onChange(value: BloodType | null): void;
}

export function BloodTypePicker({ value, onChange }: BloodTypePickerProps) {
  return (
    <View>
      <AppText variant="label">{t('profile.fields.bloodType')}</AppText>
      <RadioChips
        label={t('profile.fields.bloodType')}
        options={[
          ...BLOOD_TYPES.map(bloodType => ({
            value: bloodType,
            text: bloodType.replace('-', '−'),
            label: formatBloodType(bloodType),
          })),
          { value: null, text: t('profile.unknownBloodType') },
        ]}
        selectedValue={value}
        onSelect={onChange}
      />
    </View>
  );
}
