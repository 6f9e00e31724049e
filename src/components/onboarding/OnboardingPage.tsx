import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme';
import { Screen } from '../common/Screen';

export function OnboardingPage({
  children,
  footer,
}: PropsWithChildren<{ footer: ReactNode }>) {
  const insets = useSafeAreaInsets();
  return (
    <Screen
      style={{ marginTop: insets.top }}
      contentContainerStyle={styles.page}
    >
      <View style={styles.content}>{children}</View>
      {footer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: SPACING.xl },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
  },
});
