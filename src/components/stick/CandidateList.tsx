import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { ActivityIndicator } from 'react-native';
import type { Advertisement } from '../../device/radio';
import { t } from '../../i18n';
import { getSignalStrength } from '../../models/stick';
import { useServices } from '../../stores/appStore';
import { useStickCandidates } from '../../stores/stickStore';
import { useTheme } from '../../theme';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

function CandidateRow({ candidate }: { candidate: Advertisement }) {
  const { stickPairing } = useServices();
  const name = candidate.name ?? t('stick.title');
  return (
    <ListRow
      icon="watch"
      title={name}
      description={
        candidate.rssi === null
          ? undefined
          : t('stick.scan.signal', {
              strength: t(`stick.signal.${getSignalStrength(candidate.rssi)}`),
            })
      }
      value={t('stick.scan.pair')}
      onPress={() => stickPairing.pairStick(candidate)}
    />
  );
}

/** Scans while its screen is focused. */
export function CandidateList() {
  const { stick } = useServices();
  const { colors } = useTheme();
  const candidates = useStickCandidates();
  useFocusEffect(useCallback(() => stick.scanner.startDiscovery(), [stick]));
  return (
    <ListGroup title={t('stick.scan.title')}>
      {candidates.map(candidate => (
        <CandidateRow key={candidate.deviceId} candidate={candidate} />
      ))}
      {candidates.length === 0 && (
        <ListRow
          icon="bluetooth-searching"
          title={t('stick.scan.searching')}
          description={t('stick.scan.advice')}
          accessory={<ActivityIndicator aria-hidden color={colors.primary} />}
        />
      )}
    </ListGroup>
  );
}
