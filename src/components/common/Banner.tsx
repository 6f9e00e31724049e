import { StyleSheet, View } from 'react-native';
import { SPACING, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useTintStyle } from './useTintStyle';

// Banners do not scroll, so larger text would leave no room for the screen.
const MAX_FONT_SCALE = 1.3;

interface BannerProps {
  icon: IconName;
  tone: Tone;
  title: string;
  detail?: string;
  onPress(): void;
}

export function Banner({ icon, tone, title, detail, onPress }: BannerProps) {
  return (
    <Touchable
      label={[title, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.banner, useTintStyle(tone)]}
    >
      <Icon name={icon} tone={tone} />
      <View style={styles.text}>
        <AppText
          variant="label"
          tone={tone}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        {detail ? (
          <AppText
            variant="caption"
            tone={tone}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {detail}
          </AppText>
        ) : null}
      </View>
      <Icon name="chevron-right" tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
