import { t } from '../../i18n';
import { useStickState } from '../../stores/stickStore';
import { ListRow } from '../common/ListRow';
import { useConfirmation } from '../common/useConfirmation';

export function UnpairRow({ onConfirm }: { onConfirm(): void }) {
  const isConnected = useStickState().connection === 'connected';
  const { dialog, requestConfirmation } = useConfirmation({
    icon: 'link-off',
    title: t(
      isConnected ? 'stick.unpair.title' : 'stick.unpair.outOfReachTitle',
    ),
    message: t(
      isConnected ? 'stick.unpair.message' : 'stick.unpair.outOfReach',
    ),
    confirmLabel: t(
      isConnected ? 'stick.unpair.confirm' : 'stick.unpair.confirmOutOfReach',
    ),
    onConfirm,
  });
  return (
    <>
      <ListRow
        icon="link-off"
        tone="danger"
        title={t('stick.unpair.action')}
        onPress={requestConfirmation}
      />
      {dialog}
    </>
  );
}
