import { useState } from 'react';
import { t } from '../../i18n';
import type { MapRegion } from '../../models/mapRegion';
import { useServices } from '../../stores/appStore';
import { showToastOnFailure } from '../../stores/toastStore';
import { Dialog } from '../common/Dialog';
import { IconButton } from '../common/IconButton';

export function DeleteRegionButton({ region }: { region: MapRegion }) {
  const { id, name } = region;
  const { regions } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteRegion(): void {
    setIsConfirming(false);
    showToastOnFailure(regions.deleteRegion(id));
  }

  return (
    <>
      <IconButton
        icon="delete-outline"
        label={t('common.actionOn', {
          action: t('common.delete'),
          subject: name,
        })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          icon="delete-outline"
          tone="danger"
          title={t('regions.deleteTitle', { name })}
          message={t('regions.deleteMessage')}
          actions={[
            {
              variant: 'danger',
              label: t('regions.confirmDelete'),
              onPress: deleteRegion,
            },
          ]}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
