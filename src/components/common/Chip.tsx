import { View } from 'react-native';
import { createStyles, RADIUS, SPACING } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ChipProps {
  text: string;
  onPress(): void;
  /** Defaults to the text and count. */
  label?: string;
  icon?: IconName;
  count?: number;
  /** `radio` for one choice of several, `checkbox` for independent filters. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
}

export function Chip({
  text,
  onPress,
  label,
  icon,
  count,
  role = 'button',
  isSelected,
}: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={label ?? (count ? `${text}, ${count}` : text)}
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.touchArea}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && (
          <Icon
            name={icon}
            size={18}
            color={isSelected ? 'onPrimary' : 'primary'}
          />
        )}
        <AppText
          variant="label"
          color={isSelected ? 'onPrimary' : 'text'}
          style={styles.text}
        >
          {text}
        </AppText>
        {count ? (
          <View style={styles.count}>
            <AppText variant="badge" color="white">
              {count}
            </AppText>
          </View>
        ) : null}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  touchArea: {
    justifyContent: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  text: { flexShrink: 1 },
  count: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: tones.danger.accent,
  },
}));
