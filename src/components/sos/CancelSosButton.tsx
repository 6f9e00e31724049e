import { useState } from 'react';
import { t } from '../../i18n';
import { useCoreServices } from '../../stores/appStore';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';

/** Needs neither storage nor a navigator. */
export function CancelSosButton() {
  const { sos } = useCoreServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancelSos = () => {
    setIsConfirming(false);
    sos.cancelSos();
  };
  return (
    <>
      <Button
        icon="check-circle"
        label={t('sos.status.cancel')}
        detail={t('sos.status.cancelDetail')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          icon="check-circle"
          tone="safe"
          title={t('sos.status.cancelTitle')}
          message={t('sos.status.cancelMessage')}
          actions={[
            { label: t('sos.status.cancelConfirm'), onPress: cancelSos },
          ]}
          dismissLabel={t('sos.status.cancelDismiss')}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
