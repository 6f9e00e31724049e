import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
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
  /** Defaults to the title, value and description. */
  label?: string;
  onPress?(): void;
}

export function ListRow({
  title,
  description,
  icon,
  tone,
  value,
  accessory,
  label,
  onPress,
}: ListRowProps) {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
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
          align="right"
          style={styles.value}
        >
          {value}
        </AppText>
      ) : null}
      {accessory ??
        (onPress && <Icon name="chevron-right" color="mutedText" />)}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      label={label ?? [title, value, description].filter(Boolean).join(', ')}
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

export function SwitchRow({ isOn, onChange, ...contentProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...contentProps}
      accessory={
        <Switch
          aria-label={contentProps.title}
          value={isOn}
          onValueChange={onChange}
          hitSlop={SPACING.md}
          trackColor={{ false: colors.controlBorder, true: colors.primary }}
          thumbColor={colors.white}
        />
      }
    />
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
  value: { maxWidth: '40%' },
});
