import { ActivityIndicator, StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { SPACING, useTheme } from '../../theme';

export function LoadingState() {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.primary}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: SPACING.xl },
});
