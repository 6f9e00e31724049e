import { useState } from 'react';
import { t } from '../../i18n';
import { useApplication } from '../../stores/appStore';
import { showToastOnFailure } from '../../stores/toastStore';
import { Dialog } from '../common/Dialog';
import { ListRow } from '../common/ListRow';

export function WipeRow() {
  const application = useApplication();
  const [isConfirming, setIsConfirming] = useState(false);
  const wipeAllData = () => {
    setIsConfirming(false);
    showToastOnFailure(application.wipeAllData(), t('settings.wipeFailed'));
  };
  return (
    <>
      <ListRow
        icon="delete-forever"
        tone="danger"
        title={t('settings.wipe')}
        description={t('settings.wipeDescription')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          icon="delete-forever"
          tone="danger"
          title={t('settings.wipeTitle')}
          message={t('settings.wipeMessage')}
          actions={[
            {
              label: t('settings.wipeConfirm'),
              variant: 'danger',
              onPress: wipeAllData,
            },
          ]}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
