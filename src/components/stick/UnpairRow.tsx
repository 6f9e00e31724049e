import { useState } from 'react';
import { t } from '../../i18n';
import { useStickState } from '../../stores/stickStore';
import { Dialog } from '../common/Dialog';
import { ListRow } from '../common/ListRow';

export function UnpairRow({ onConfirm }: { onConfirm(): void }) {
  const isConnected = useStickState().connection === 'connected';
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmUnpairing = () => {
    setIsConfirming(false);
    onConfirm();
  };
  return (
    <>
      <ListRow
        icon="link-off"
        tone="danger"
        title={t('stick.unpair.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          icon="link-off"
          tone="danger"
          title={t(
            isConnected ? 'stick.unpair.title' : 'stick.unpair.outOfReachTitle',
          )}
          message={t(
            isConnected ? 'stick.unpair.message' : 'stick.unpair.outOfReach',
          )}
          actions={[
            {
              label: t(
                isConnected
                  ? 'stick.unpair.confirm'
                  : 'stick.unpair.confirmOutOfReach',
              ),
              variant: 'danger',
              onPress: confirmUnpairing,
            },
          ]}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
