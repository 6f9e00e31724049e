import { StyleSheet, View, type TextProps } from 'react-native';
import { RADIUS, SPACING, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useTintStyle } from './useTintStyle';

interface BadgeProps extends Pick<TextProps, 'maxFontSizeMultiplier'> {
  text: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ text, tone, icon, ...textProps }: BadgeProps) {
  return (
    <View style={styles.container}>
      <View style={[styles.badge, useTintStyle(tone)]}>
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <AppText {...textProps} variant="badge" tone={tone} style={styles.text}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.control,
  },
  text: { flexShrink: 1 },
});
