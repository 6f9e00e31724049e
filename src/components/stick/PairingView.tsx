import { useEffect } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { t } from '../../i18n';
import { useServices } from '../../stores/appStore';
import { useBluetoothStatus } from '../../stores/sosStore';
import { usePairingState } from '../../stores/stickStore';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { BluetoothNotice } from '../sos/BluetoothNotice';
import { CandidateList } from './CandidateList';

const FEATURES = [
  { name: 'sos', icon: 'sos', tone: 'danger' },
  { name: 'display', icon: 'medical-information', tone: 'safe' },
  { name: 'ask', icon: 'mic', tone: 'info' },
] as const;

export function PairingView() {
  const { stickPairing } = useServices();
  const { isPairing, failure } = usePairingState();
  const isBluetoothOn = useBluetoothStatus() === 'on';
  const failureMessage = failure && t(`stick.pairing.failures.${failure}`);
  useAnnouncement(isPairing ? t('stick.pairing.message') : failureMessage);
  useEffect(() => () => stickPairing.cancelPairing(), [stickPairing]);

  if (isPairing) {
    return (
      <EmptyState
        icon="touch-app"
        title={t('stick.pairing.title')}
        message={t('stick.pairing.message')}
        action={{
          label: t('common.cancel'),
          variant: 'secondary',
          onPress: () => stickPairing.cancelPairing(),
        }}
      />
    );
  }
  return (
    <>
      <AppText variant="heading" role="heading">
        {t('stick.intro.title')}
      </AppText>
      <AppText color="mutedText">{t('stick.intro.message')}</AppText>
      {failureMessage && (
        <Notice
          tone="danger"
          icon="error-outline"
          title={t('stick.pairing.failedTitle')}
          message={failureMessage}
        />
      )}
      {isBluetoothOn ? <CandidateList /> : <BluetoothNotice />}
      <ListGroup title={t('stick.intro.features')}>
        {FEATURES.map(({ name, ...appearance }) => (
          <ListRow
            key={name}
            {...appearance}
            title={t(`stick.intro.${name}.title`)}
            description={t(`stick.intro.${name}.description`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
