import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStyles, RADIUS, SPACING, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useTintStyle } from './useTintStyle';

const MIN_CARD_WIDTH = 136;

interface ActionCardProps {
  title: string;
  description?: string;
  icon: IconName;
  tone: Tone;
  onPress(): void;
}

export function ActionCard({
  title,
  description,
  icon,
  tone,
  onPress,
}: ActionCardProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      label={[title, description].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[
        styles.card,
        useTintStyle(tone),
        { flexBasis: MIN_CARD_WIDTH * fontScale },
      ]}
    >
      <View style={styles.icon}>
        <Icon name={icon} size={22} tone={tone} />
      </View>
      <View>
        <AppText variant="cardTitle" tone={tone}>
          {title}
        </AppText>
        {description ? (
          <AppText variant="caption" tone={tone}>
            {description}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

/** Two columns of ActionCards, or one with large text. */
export function ActionGrid({ children }: PropsWithChildren) {
  return <View style={useStyles().grid}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  card: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 88,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 11,
    borderRadius: RADIUS.card,
  },
  icon: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
}));
