import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { hideToast, useToastStore } from '../../stores/toastStore';
import { createStyles, RADIUS, RAISED_SHADOW, SPACING } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TOAST_DURATION_MS = 5000;

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore(state => state.toast);
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (toast) {
      const timerId = setTimeout(hideToast, TOAST_DURATION_MS);
      return () => clearTimeout(timerId);
    }
  }, [toast]);

  if (!toast) {
    return null;
  }
  return (
    <View
      role="alert"
      style={[
        styles.toast,
        toast.isError && styles.error,
        { top: insets.top + SPACING.sm },
      ]}
    >
      <Icon
        name={toast.isError ? 'error-outline' : 'check-circle'}
        size={20}
        color="white"
      />
      <AppText variant="label" color="white" style={styles.message}>
        {toast.message}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.brandDeep,
    boxShadow: RAISED_SHADOW,
    pointerEvents: 'none',
  },
  error: { backgroundColor: colors.sos },
  message: { flex: 1 },
}));
