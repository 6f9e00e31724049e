import { useCurrentTime } from '../../hooks/useCurrentTime';
import { t } from '../../i18n';
import { formatSosPosition, formatTimeAndAge } from '../../i18n/formatSos';
import type { OutgoingSos } from '../../models/sos';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useCoreServices } from '../../stores/appStore';
import { useSetting } from '../../stores/settingsStore';
import { ListGroup } from '../common/ListGroup';
import { ListRow, SwitchRow } from '../common/ListRow';
import { SOS_TYPE_ICONS } from './sosAppearance';

function formatRepeats({
  phase,
  shouldKeepSending,
  remainingBroadcastMs,
}: OutgoingSos): string | null {
  if (phase !== 'broadcasting') {
    return null;
  }
  return shouldKeepSending
    ? t('sos.status.repeatingUntilCancelled')
    : t('sos.status.repeating', {
        count: Math.ceil(remainingBroadcastMs / 60_000),
      });
}

export function OutgoingFacts({ sos }: { sos: OutgoingSos }) {
  const navigation = useAppNavigation();
  const services = useCoreServices();
  const units = useSetting('units');
  const now = useCurrentTime();
  const typeName = t(`sos.types.${sos.type}`);
  return (
    <ListGroup>
      <SwitchRow
        icon="autorenew"
        title={t('sos.status.keepSending')}
        description={t('sos.status.keepSendingDescription')}
        isOn={sos.shouldKeepSending}
        onChange={isOn => services.sos.setKeepSending(isOn)}
      />
      <ListRow
        icon={SOS_TYPE_ICONS[sos.type]}
        tone="danger"
        title={typeName}
        description={sos.note ?? t('sos.details.edit')}
        actionLabel={sos.note ? t('sos.details.edit') : undefined}
        onPress={() => navigation.navigate('SosDetails')}
      />
      <ListRow
        icon="location-on"
        title={t('sos.position')}
        description={
          formatSosPosition(sos, now, units) ?? t('sos.status.noPosition')
        }
      />
      <ListRow
        icon="schedule"
        title={t('sos.status.started')}
        description={[formatTimeAndAge(sos.sentAt, now), formatRepeats(sos)]
          .filter(Boolean)
          .join('\n')}
      />
    </ListGroup>
  );
}
