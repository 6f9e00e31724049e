import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import {
  useApplication,
  useAppStore,
  useIsStorageOpen,
} from '../../stores/appStore';
import { SPACING } from '../../theme';
import { EmergencyCardGrid } from '../cards/EmergencyCardGrid';
import { EmergencyCallButton } from './EmergencyCallButton';
import { LoadingState } from './LoadingState';
import { Notice } from './Notice';
import { Screen } from './Screen';

/** Renders nothing unless storage failed to open. */
export function StorageFailureNotice() {
  const application = useApplication();
  const failure = useAppStore(state => state.storageFailure);
  if (!failure) {
    return null;
  }
  if (failure === 'databaseDamaged') {
    return (
      <Notice
        tone="danger"
        icon="error-outline"
        title={t('storage.damagedTitle')}
        message={t('storage.failure.databaseDamaged')}
      />
    );
  }
  return (
    <Notice
      tone="danger"
      icon="lock"
      title={t('storage.failedTitle')}
      message={t(`storage.failure.${failure}`)}
      action={{
        label: t('common.retry'),
        onPress: () => application.openStorage(),
      }}
    />
  );
}

export function RequireStorage({ children }: PropsWithChildren) {
  const isStorageOpen = useIsStorageOpen();
  const hasFailed = useAppStore(state => state.storageFailure !== null);
  if (isStorageOpen) {
    return (
      <>
        {hasFailed && (
          <View style={styles.damageNotice}>
            <Notice
              tone="danger"
              icon="error-outline"
              message={t('storage.damagedSummary')}
            />
          </View>
        )}
        {children}
      </>
    );
  }
  return (
    <Screen>
      {hasFailed ? <StorageFailureNotice /> : <LoadingState />}
      <EmergencyCallButton />
      {hasFailed && <EmergencyCardGrid />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  damageNotice: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
