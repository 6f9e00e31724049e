import { View } from 'react-native';
import { createStyles, RADIUS, SPACING } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface TilePickerProps<Value> {
  label: string;
  options: { value: Value; label: string; icon: IconName }[];
  selectedValue: Value;
  onSelect(value: Value): void;
  caption?: string;
}

export function TilePicker<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
  caption,
}: TilePickerProps<Value>) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map(option => {
          const isSelected = option.value === selectedValue;
          const tone = isSelected ? 'info' : undefined;
          return (
            <Touchable
              key={option.value}
              role="radio"
              label={option.label}
              aria-checked={isSelected}
              onPress={() => onSelect(option.value)}
              style={[styles.tile, isSelected && styles.selectedTile]}
            >
              <Icon
                name={isSelected ? 'check-circle' : option.icon}
                tone={tone}
              />
              <AppText variant="label" tone={tone}>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      {caption ? (
        <AppText variant="secondary" color="mutedText" align="center">
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  container: { gap: SPACING.sm, padding: SPACING.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minWidth: 76,
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selectedTile: {
    borderColor: colors.primary,
    backgroundColor: tones.info.tint,
  },
}));
