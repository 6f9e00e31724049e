import { t } from '../../i18n';
import type { MapRegion } from '../../models/mapRegion';
import { useServices } from '../../stores/appStore';
import { showToastOnFailure } from '../../stores/toastStore';
import { IconButton } from '../common/IconButton';
import { useConfirmation } from '../common/useConfirmation';

export function DeleteRegionButton({ region }: { region: MapRegion }) {
  const { id, name } = region;
  const { regions } = useServices();

  const { dialog, requestConfirmation } = useConfirmation({
    icon: 'delete-outline',
    title: t('regions.deleteTitle', { name }),
    message: t('regions.deleteMessage'),
    confirmLabel: t('regions.confirmDelete'),
    onConfirm: () => showToastOnFailure(regions.deleteRegion(id)),
  });

  return (
    <>
      <IconButton
        icon="delete-outline"
        label={t('common.actionOn', {
          action: t('common.delete'),
          subject: name,
        })}
        onPress={requestConfirmation}
      />
      {dialog}
    </>
  );
}
