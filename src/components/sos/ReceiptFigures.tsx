import { t } from '../../i18n';
import { MAX_RECEIPT_COUNT, type OutgoingSos } from '../../models/sos';
import { Figure, FigureCard } from '../common/FigureCard';

function formatCount(count: number): string {
  return count >= MAX_RECEIPT_COUNT
    ? t('sos.status.orMore', { count })
    : String(count);
}

export function ReceiptFigures({ sos }: { sos: OutgoingSos }) {
  return (
    <FigureCard>
      <Figure
        title={t('sos.status.peersReached')}
        value={formatCount(sos.peerCount)}
      />
      <Figure
        title={t('sos.status.relays')}
        value={formatCount(sos.relayCount)}
      />
    </FigureCard>
  );
}
