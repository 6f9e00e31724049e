import { t } from '../../i18n';
import { formatSosPosition, formatTimeAndAge } from '../../i18n/formatSos';
import type { IncomingSos } from '../../models/sos';
import { useSetting } from '../../stores/settingsStore';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

const MIN_UPDATE_DELAY_MS = 60_000;

export function IncomingFacts({ sos, now }: { sos: IncomingSos; now: number }) {
  const position = formatSosPosition(sos, now, useSetting('units'));
  return (
    <ListGroup>
      {position && (
        <ListRow
          icon="location-on"
          title={t('sos.position')}
          description={position}
        />
      )}
      <ListRow
        icon="schedule"
        title={t('sos.incoming.sent')}
        description={formatTimeAndAge(sos.sentAt, now)}
      />
      {sos.updatedAt - sos.sentAt >= MIN_UPDATE_DELAY_MS && (
        <ListRow
          icon="update"
          title={t('sos.incoming.updated')}
          description={formatTimeAndAge(sos.updatedAt, now)}
        />
      )}
      <ListRow
        icon="alt-route"
        title={t('sos.incoming.route')}
        description={
          sos.hops > 1
            ? t('sos.incoming.relayed', { count: sos.hops - 1 })
            : t('sos.incoming.direct')
        }
      />
    </ListGroup>
  );
}
