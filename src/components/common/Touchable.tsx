import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme';

interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'aria-label' | 'accessibilityLabel'
> {
  /** What a screen reader says. It replaces the text inside. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: labelled, thumb-sized, with pressed feedback. */
export function Touchable({
  label,
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
