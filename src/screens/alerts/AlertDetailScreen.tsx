import { View } from 'react-native';
import { AlertBadges } from '../../components/alerts/AlertBadges';
import { AlertFacts } from '../../components/alerts/AlertFacts';
import {
  formatAlertTiming,
  formatLastUpdated,
  formatProviderText,
  SEVERITY_TONES,
} from '../../components/alerts/alertPresentation';
import { AlertSourceCard } from '../../components/alerts/AlertSourceCard';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadingState } from '../../components/common/LoadingState';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { t } from '../../i18n';
import { formatDateTime } from '../../i18n/format';
import { findAlert, isAlertActive } from '../../models/alert';
import type { ScreenProps } from '../../navigation/types';
import { useOpenTab } from '../../navigation/useAppNavigation';
import { useAlertStore, useAreAlertsLoaded } from '../../stores/alertStore';

export function AlertDetailScreen({
  route,
  navigation,
}: ScreenProps<'AlertDetail'>) {
  const isLoaded = useAreAlertsLoaded();
  const alert = useAlertStore(state =>
    findAlert(state.alerts, route.params.alertKey),
  );
  const now = useCurrentTime();
  const openTab = useOpenTab();
  if (!isLoaded) {
    return <LoadingState />;
  }
  if (!alert) {
    return (
      <Screen>
        <EmptyState
          icon="history"
          title={t('alerts.detail.missingTitle')}
          message={t('alerts.detail.missingMessage')}
          action={{
            label: t('alerts.detail.showAll'),
            onPress: () => openTab('Alerts'),
          }}
        />
      </Screen>
    );
  }

  const { guideId, instruction, provider } = alert;
  const description = [
    alert.headline !== alert.title && alert.headline,
    alert.description,
  ]
    .filter(Boolean)
    .join('\n\n');
  return (
    <Screen>
      <Card
        stripe={
          isAlertActive(alert, now) ? SEVERITY_TONES[alert.severity] : 'neutral'
        }
      >
        <AlertBadges alert={alert} />
        <AppText variant="heading" role="heading">
          {alert.title}
        </AppText>
        <View>
          <AppText variant="cardTitle">{formatAlertTiming(alert, now)}</AppText>
          <AppText variant="secondary" color="mutedText">
            {formatLastUpdated(alert.fetchedAt, now)}
          </AppText>
        </View>
      </Card>
      {alert.match === 'unconfirmed' && (
        <Notice
          tone="info"
          icon="place"
          message={t('alerts.detail.unconfirmedMessage')}
        />
      )}
      {(instruction !== null || guideId !== null) && (
        <Card>
          <AppText variant="section" role="heading">
            {t('alerts.detail.instruction')}
          </AppText>
          {instruction !== null && (
            <AppText variant="step" selectable>
              {formatProviderText(instruction, provider)}
            </AppText>
          )}
          {guideId !== null && (
            <Button
              icon="menu-book"
              label={t('alerts.detail.openGuide')}
              onPress={() => navigation.navigate('GuideDetail', { guideId })}
            />
          )}
        </Card>
      )}
      <Card>
        <AlertFacts
          facts={[
            [t('alerts.detail.area'), alert.areaDesc],
            [t('alerts.detail.starts'), formatDateTime(alert.onset)],
            [
              t('alerts.detail.ends'),
              alert.hasEndTime
                ? formatDateTime(alert.expires)
                : t('alerts.timing.ongoing'),
            ],
          ]}
        />
      </Card>
      {description !== '' && (
        <Card>
          <AppText variant="section" role="heading">
            {t('alerts.detail.description')}
          </AppText>
          <AppText selectable>
            {formatProviderText(description, provider)}
          </AppText>
        </Card>
      )}
      <AlertSourceCard alert={alert} />
    </Screen>
  );
}
