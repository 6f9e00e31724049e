import { t } from '../../i18n';
import type { KnowledgePack } from '../../models/pack';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../stores/appStore';
import { showToastOnFailure } from '../../stores/toastStore';
import { Button } from '../common/Button';
import { useConfirmation } from '../common/useConfirmation';

/** Closes its screen once the pack is deleted. */
export function DeletePackButton({ pack }: { pack: KnowledgePack }) {
  const navigation = useAppNavigation();
  const { packs } = useServices();
  const { dialog, requestConfirmation } = useConfirmation({
    icon: 'delete-outline',
    title: t('guides.deleteTitle', { title: pack.title }),
    message: t('guides.deleteMessage'),
    confirmLabel: t('common.delete'),
    async onConfirm() {
      if (await showToastOnFailure(packs.deletePack(pack.id))) {
        navigation.goBack();
      }
    },
  });
  return (
    <>
      <Button
        variant="dangerSecondary"
        icon="delete-outline"
        label={t('guides.deletePack')}
        onPress={requestConfirmation}
      />
      {dialog}
    </>
  );
}
