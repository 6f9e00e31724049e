import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { useTintStyle } from './useTintStyle';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonProps;
}

export function Notice({
  message,
  title,
  tone = 'warning',
  icon = 'info-outline',
  action,
}: NoticeProps) {
  return (
    <View style={[styles.notice, useTintStyle(tone)]}>
      <View style={styles.row}>
        <Icon name={icon} size={20} tone={tone} />
        <View style={styles.text}>
          {title ? (
            <AppText variant="label" tone={tone}>
              {title}
            </AppText>
          ) : null}
          <AppText variant="secondary" tone={tone}>
            {message}
          </AppText>
        </View>
      </View>
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  row: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
