import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles, RADIUS, SPACING } from '../../theme';
import { useScreenContentStyle } from '../common/Screen';

/** A scrolling screen body: a deep blue header above a rounded sheet. */
export function ProfileSheet({
  header,
  children,
}: PropsWithChildren<{ header: ReactNode }>) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View style={styles.header}>{header}</View>
      <View style={[useScreenContentStyle(), styles.sheet]}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { flexGrow: 1, backgroundColor: colors.brandDeep },
  header: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  sheet: {
    gap: SPACING.lg,
    paddingTop: SPACING.xl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
}));
