import { createStyles, MIN_TOUCH_SIZE, RADIUS } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  primary: 'onPrimary',
  surface: 'primary',
  danger: 'white',
  plain: 'text',
} as const;

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress(): void;
  variant?: keyof typeof ICON_COLORS;
  disabled?: boolean;
}

export function IconButton({
  icon,
  variant = 'surface',
  ...touchableProps
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable {...touchableProps} style={[styles.base, styles[variant]]}>
      <Icon name={icon} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  base: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  primary: { backgroundColor: colors.primary },
  surface: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  danger: { backgroundColor: colors.sos },
  plain: {},
}));
