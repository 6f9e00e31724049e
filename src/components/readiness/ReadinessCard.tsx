import { sumBy } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { formatBytes } from '../../i18n/format';
import {
  findPendingStatus,
  needsAction,
  type PendingStatus,
  type ReadinessCheck,
} from '../../models/readiness';
import { useIsStorageOpen, useServices } from '../../stores/appStore';
import { useReadinessStore } from '../../stores/readinessStore';
import { showToastOnFailure } from '../../stores/toastStore';
import { SPACING } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { ProgressBar } from '../common/ProgressBar';
import { CheckChip } from './CheckChip';
import { RegionRequestNotice } from './RegionRequestNotice';

function BatchProgress({ status }: { status: PendingStatus }) {
  const progress = useReadinessStore(state => state.progress);
  return (
    <>
      <ProgressBar label={t('readiness.progress')} progress={progress} />
      <AppText variant="secondary" color="mutedText">
        {t(`downloads.${status}`, { percent: Math.floor(progress * 100) })}
      </AppText>
    </>
  );
}

function GetReadyButton({ unmetChecks }: { unmetChecks: ReadinessCheck[] }) {
  const { readiness } = useServices();
  const byteCount = sumBy(unmetChecks, check => check.remainingBytes);
  return (
    <Button
      label={
        byteCount > 0
          ? t('readiness.actionWithSize', { size: formatBytes(byteCount) })
          : t('readiness.action')
      }
      onPress={() => showToastOnFailure(readiness.resolveAllChecks())}
    />
  );
}

function ReadinessSummary() {
  const checks = useReadinessStore(state => state.checks);
  const readyCount = checks.filter(({ status }) => status === 'ready').length;
  if (readyCount === checks.length) {
    return null;
  }
  const unmetChecks = checks.filter(needsAction);
  const failedChecks = checks.filter(({ status }) => status === 'failed');
  const pendingStatus = findPendingStatus(checks.map(({ status }) => status));
  return (
    <Card stripe="info" style={styles.card}>
      <View style={[styles.row, styles.header]}>
        <AppText variant="cardTitle" role="heading">
          {t('readiness.title')}
        </AppText>
        <AppText variant="secondary" color="mutedText">
          {t('readiness.summary', { readyCount, totalCount: checks.length })}
        </AppText>
      </View>
      {pendingStatus && <BatchProgress status={pendingStatus} />}
      {failedChecks.map(({ id }) => (
        <Notice
          key={id}
          message={t('readiness.failed', { name: t(`readiness.checks.${id}`) })}
        />
      ))}
      <RegionRequestNotice />
      {unmetChecks.length > 0 && (
        <View style={styles.row}>
          {unmetChecks.map(check => (
            <CheckChip key={check.id} {...check} />
          ))}
        </View>
      )}
      {unmetChecks.some(({ id }) => id !== 'profile') && (
        <GetReadyButton unmetChecks={unmetChecks} />
      )}
    </Card>
  );
}

/** Renders nothing while storage is closed, or once every check is met. */
export function ReadinessCard() {
  return useIsStorageOpen() ? <ReadinessSummary /> : null;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  header: { alignItems: 'baseline', justifyContent: 'space-between' },
});
