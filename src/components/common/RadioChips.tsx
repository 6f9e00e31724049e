import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { Chip, type ChipProps } from './Chip';

interface RadioChipsProps<Value> {
  label: string;
  options: ({ value: Value } & Pick<
    ChipProps,
    'text' | 'label' | 'icon' | 'count'
  >)[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

export function RadioChips<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: RadioChipsProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map(({ value, ...chipProps }) => (
        <Chip
          key={chipProps.text}
          {...chipProps}
          role="radio"
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
