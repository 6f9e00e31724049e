import { useOpenWebLink } from '../../hooks/useOpenWebLink';
import { t } from '../../i18n';
import { formatDateTime } from '../../i18n/format';
import type { Alert } from '../../models/alert';
import { ALL_COUNTRIES } from '../../models/alertProvider';
import { useAlertProviders } from '../../stores/alertStore';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { AlertFacts } from './AlertFacts';

export function AlertSourceCard({ alert }: { alert: Alert }) {
  const openWebLink = useOpenWebLink();
  const provider = useAlertProviders().find(
    ({ code }) => code === alert.provider,
  );
  const isWorldwide = provider?.countries.includes(ALL_COUNTRIES);
  return (
    <Card>
      <AlertFacts
        facts={[
          [t('alerts.detail.issuedBy'), alert.senderName],
          [t('alerts.detail.issued'), formatDateTime(alert.sentAt)],
          [t('alerts.detail.provider'), provider?.name ?? null],
        ]}
      />
      <Button
        variant="secondary"
        icon="open-in-new"
        label={t('alerts.detail.openSource')}
        onPress={() => openWebLink(alert.sourceUrl)}
      />
      <AppText variant="caption" color="mutedText">
        {t(
          isWorldwide
            ? 'alerts.detail.worldwideDisclaimer'
            : 'alerts.detail.disclaimer',
        )}
      </AppText>
    </Card>
  );
}
