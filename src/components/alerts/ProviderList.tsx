import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import {
  ALL_COUNTRIES,
  getProviderStatus,
  type AlertProvider,
  type ProviderStatus,
} from '../../models/alertProvider';
import { useAlertProviders } from '../../stores/alertStore';
import { useIsOnline } from '../../stores/networkStore';
import { SPACING, type Tone } from '../../theme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { ListGroup } from '../common/ListGroup';
import { formatLastUpdated } from './alertPresentation';

const STATUS_TONES: Record<ProviderStatus, Tone> = {
  current: 'safe',
  checking: 'info',
  offline: 'warning',
  stale: 'warning',
  failed: 'danger',
  disabled: 'neutral',
};

function ProviderRow({
  provider,
  now,
}: {
  provider: AlertProvider;
  now: number;
}) {
  const status = getProviderStatus(provider, { isOnline: useIsOnline(), now });
  const statusText = t(`alerts.providers.status.${status}`);
  const description = t('alerts.providers.description', {
    scope: t(
      provider.countries.includes(ALL_COUNTRIES)
        ? 'alerts.providers.worldwide'
        : 'alerts.providers.national',
    ),
    state: provider.enabled
      ? formatLastUpdated(provider.lastOk, now)
      : t('alerts.providers.disabledDescription'),
  });
  const failure =
    status === 'failed' && provider.lastError
      ? t(`alerts.providers.failure.${provider.lastError}`)
      : null;
  return (
    <View
      accessible
      role="group"
      aria-label={[provider.name, statusText, description, failure]
        .filter(Boolean)
        .join(', ')}
      style={styles.row}
    >
      <View style={styles.heading}>
        <AppText variant="cardTitle" style={styles.name}>
          {provider.name}
        </AppText>
        <Badge tone={STATUS_TONES[status]} text={statusText} />
      </View>
      <AppText variant="secondary" color="mutedText">
        {description}
      </AppText>
      {failure !== null && (
        <AppText variant="secondary" tone="danger">
          {failure}
        </AppText>
      )}
    </View>
  );
}

export function ProviderList({ now }: { now: number }) {
  const providers = [...useAlertProviders()].sort(
    (first, second) => Number(second.enabled) - Number(first.enabled),
  );
  return (
    <>
      <ListGroup title={t('alerts.providers.title')}>
        {providers.map(provider => (
          <ProviderRow key={provider.code} provider={provider} now={now} />
        ))}
      </ListGroup>
      <AppText variant="caption" color="mutedText">
        {t('alerts.providers.footnote')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: SPACING.md,
  },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
