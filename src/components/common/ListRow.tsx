import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { SPACING, useTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
}

interface ListRowProps extends RowContentProps {
  value?: string;
  /** Replaces the chevron. */
  accessory?: ReactNode;
  /** Spoken before the row's text, when that does not say what a press does. */
  actionLabel?: string;
  onPress?(): void;
}

export function ListRow({
  title,
  description,
  icon,
  tone,
  value,
  accessory,
  actionLabel,
  onPress,
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={[styles.text, !isLargeText && styles.columns]}>
        <View style={!isLargeText && styles.text}>
          <AppText variant="cardTitle">{title}</AppText>
          {description ? (
            <AppText variant="secondary" color="mutedText">
              {description}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText
            variant="label"
            color="mutedText"
            style={!isLargeText && styles.value}
          >
            {value}
          </AppText>
        ) : null}
      </View>
      {accessory ??
        (onPress && <Icon name="chevron-right" color="mutedText" />)}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      label={[actionLabel, title, description, value]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row toggles the switch, which is the only control that a screen reader finds. */
export function SwitchRow({ isOn, onChange, ...contentProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!isOn)}>
      <ListRow
        {...contentProps}
        accessory={
          <Switch
            aria-label={contentProps.title}
            value={isOn}
            onValueChange={onChange}
            trackColor={{ false: colors.controlBorder, true: colors.primary }}
            thumbColor={colors.white}
          />
        }
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  value: { maxWidth: '40%', textAlign: 'right' },
});
