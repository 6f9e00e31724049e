import { View } from 'react-native';
import { t } from '../../i18n';
import { MAX_RECEIPT_COUNT, type OutgoingSos } from '../../models/sos';
import { AppText } from '../common/AppText';
import { FigureCard } from '../common/FigureCard';

function Figure({ title, count }: { title: string; count: number }) {
  const value =
    count >= MAX_RECEIPT_COUNT ? t('sos.status.orMore', { count }) : count;
  return (
    <View
      accessible
      role="group"
      aria-label={t('sos.status.figureLabel', { title, value })}
    >
      <AppText variant="heading" align="center">
        {value}
      </AppText>
      <AppText variant="badge" color="mutedText" align="center">
        {title}
      </AppText>
    </View>
  );
}

export function ReceiptFigures({ sos }: { sos: OutgoingSos }) {
  return (
    <FigureCard>
      <Figure title={t('sos.status.peersReached')} count={sos.peerCount} />
      <Figure title={t('sos.status.relays')} count={sos.relayCount} />
    </FigureCard>
  );
}
