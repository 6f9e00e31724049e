import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../theme';
import { AppText } from '../common/AppText';
import { useTintStyle } from '../common/useTintStyle';

interface ToolStatusProps {
  indicator?: ReactNode;
  title: string;
  detail: string;
  action: ReactNode;
}

export function ToolStatus({
  indicator,
  title,
  detail,
  action,
}: ToolStatusProps) {
  return (
    <View style={[styles.row, useTintStyle('danger')]}>
      {indicator}
      <View style={styles.text}>
        <AppText variant="cardTitle" tone="danger">
          {title}
        </AppText>
        <AppText variant="secondary" tone="danger">
          {detail}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, marginStart: SPACING.sm },
});
