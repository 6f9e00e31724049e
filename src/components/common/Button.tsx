import { View, type StyleProp, type ViewStyle } from 'react-native';
import { t } from '../../i18n';
import { CONTROL_HEIGHT, createStyles, RADIUS, SPACING } from '../../theme';
import { AppText, type ColorProps } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const FOREGROUNDS = {
  primary: { color: 'onPrimary' },
  secondary: { color: 'primary' },
  plain: { color: 'primary' },
  danger: { color: 'white' },
  dangerSecondary: { tone: 'danger' },
  onBrand: { color: 'brandDeep' },
} satisfies Record<string, ColorProps>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof FOREGROUNDS;
  icon?: IconName;
  /** A smaller second line. */
  detail?: string;
  /** Spoken after the label, to tell repeated buttons apart. */
  subject?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  detail,
  subject = detail,
  style,
  ...touchableProps
}: ButtonProps) {
  const styles = useStyles();
  const foreground = FOREGROUNDS[variant];
  return (
    <Touchable
      {...touchableProps}
      label={subject ? t('common.actionOn', { action: label, subject }) : label}
      style={[styles.base, styles[variant], style]}
    >
      <View style={styles.labelRow}>
        {icon && <Icon name={icon} size={20} {...foreground} />}
        <AppText
          variant="cardTitle"
          align="center"
          style={styles.label}
          {...foreground}
        >
          {label}
        </AppText>
      </View>
      {detail ? (
        <AppText variant="caption" align="center" {...foreground}>
          {detail}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  base: {
    minHeight: CONTROL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.primary,
  },
  plain: {},
  danger: { backgroundColor: colors.sos },
  dangerSecondary: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: tones.danger.text,
  },
  onBrand: { backgroundColor: colors.white },
}));
