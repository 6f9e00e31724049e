import {
  MaterialIcons,
  type MaterialIconsIconName,
} from '@react-native-vector-icons/material-icons/static';
import { useForegroundColor, type ColorProps } from './AppText';

export type IconName = MaterialIconsIconName;

interface IconProps extends ColorProps {
  name: IconName;
  size?: number;
}

/** Decorative: the enclosing control carries the accessibility label. */
export function Icon({ name, size = 24, ...colorProps }: IconProps) {
  return (
    <MaterialIcons
      name={name}
      size={size}
      color={useForegroundColor(colorProps)}
      aria-hidden
    />
  );
}
