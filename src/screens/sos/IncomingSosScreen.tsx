import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmergencyCallButton } from '../../components/common/EmergencyCallButton';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { DirectionCard } from '../../components/sos/DirectionCard';
import { IncomingFacts } from '../../components/sos/IncomingFacts';
import { IncomingSosHeader } from '../../components/sos/IncomingSosHeader';
import { ShowOnMapButton } from '../../components/sos/ShowOnMapButton';
import {
  getIncomingState,
  INCOMING_TONES,
} from '../../components/sos/sosAppearance';
import { useSilenceAlarm } from '../../components/sos/useSilenceAlarm';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { t } from '../../i18n';
import { formatRelativeTime } from '../../i18n/format';
import { getSosCoordinates } from '../../models/sos';
import type { ScreenProps } from '../../navigation/types';
import { useCoreServices } from '../../stores/appStore';
import { useActiveIncomingSos, useIncomingSos } from '../../stores/sosStore';

export function IncomingSosScreen({
  navigation,
  route,
}: ScreenProps<'IncomingSos'>) {
  const { incomingSos } = useCoreServices();
  const sos = useIncomingSos().find(({ id }) => id === route.params.id);
  const otherCount = useActiveIncomingSos().filter(
    other => other !== sos,
  ).length;
  const now = useCurrentTime();
  const silenceAlarm = useSilenceAlarm();
  if (!sos) {
    return (
      <Screen>
        <EmptyState
          icon="sensors-off"
          tone="neutral"
          title={t('sos.incoming.missingTitle')}
          message={t('sos.incoming.missingMessage')}
          action={{
            label: t('common.close'),
            onPress: () => navigation.goBack(),
          }}
        />
      </Screen>
    );
  }
  const state = getIncomingState(sos);
  const dismissSos = () => {
    incomingSos.dismissSos(sos.id);
    navigation.goBack();
  };
  return (
    <Screen onTouchStart={silenceAlarm}>
      <IncomingSosHeader sos={sos} />
      {!sos.isVerified && (
        <Notice
          icon="gpp-maybe"
          message={t('sos.incoming.unverifiedMessage')}
        />
      )}
      {state === 'expired' && (
        <Notice message={t('sos.incoming.expiredMessage')} />
      )}
      {state === 'safe' && (
        <Notice
          tone="safe"
          icon="check-circle"
          message={t('sos.incoming.safeMessage', {
            age: formatRelativeTime(sos.updatedAt, now),
          })}
        />
      )}
      {sos.note ? (
        <Card accessible stripe={INCOMING_TONES[state]}>
          <AppText variant="step">{sos.note}</AppText>
        </Card>
      ) : null}
      {state !== 'safe' && (
        <>
          <DirectionCard sos={sos} now={now} />
          <ShowOnMapButton sos={sos} />
          <EmergencyCallButton variant="dangerSecondary" />
          <AppText variant="secondary" color="mutedText" align="center">
            {t(
              getSosCoordinates(sos)
                ? 'sos.incoming.caution'
                : 'sos.incoming.cautionNoPosition',
            )}
          </AppText>
        </>
      )}
      <IncomingFacts sos={sos} now={now} />
      {sos.hasClockMismatch && (
        <Notice
          tone="neutral"
          icon="schedule"
          message={t('sos.incoming.clockMismatch')}
        />
      )}
      {otherCount > 0 && (
        <Button
          variant="secondary"
          label={t('sos.incoming.seeOthers', { count: otherCount })}
          onPress={() =>
            navigation.navigate('NearbySos', undefined, { pop: true })
          }
        />
      )}
      <Button
        variant="plain"
        label={t('sos.incoming.dismiss')}
        onPress={dismissSos}
      />
    </Screen>
  );
}
