import { t } from '../../i18n';
import { useCoreServices } from '../../stores/appStore';
import { Button } from '../common/Button';
import { useConfirmation } from '../common/useConfirmation';

/** Needs neither storage nor a navigator. */
export function CancelSosButton() {
  const { sos } = useCoreServices();
  const { dialog, requestConfirmation } = useConfirmation({
    icon: 'check-circle',
    tone: 'safe',
    title: t('sos.status.cancelTitle'),
    message: t('sos.status.cancelMessage'),
    confirmLabel: t('sos.status.cancelConfirm'),
    dismissLabel: t('sos.status.cancelDismiss'),
    onConfirm: () => sos.cancelSos(),
  });
  return (
    <>
      <Button
        icon="check-circle"
        label={t('sos.status.cancel')}
        detail={t('sos.status.cancelDetail')}
        onPress={requestConfirmation}
      />
      {dialog}
    </>
  );
}
