import { t } from '../../i18n';
import { useServices } from '../../stores/appStore';
import { useAssistantStore } from '../../stores/assistantStore';
import { showToastOnFailure } from '../../stores/toastStore';
import { IconButton } from '../common/IconButton';
import { useConfirmation } from '../common/useConfirmation';

export function ClearChatButton() {
  const { assistant } = useServices();
  const isEmpty = useAssistantStore(state => state.messages.length === 0);

  const { dialog, requestConfirmation } = useConfirmation({
    icon: 'delete-outline',
    title: t('assistant.clearTitle'),
    message: t('assistant.clearMessage'),
    confirmLabel: t('assistant.clearConfirm'),
    onConfirm: () => showToastOnFailure(assistant.clearChat()),
  });
  if (isEmpty) {
    return null;
  }
  return (
    <>
      <IconButton
        variant="plain"
        icon="delete-outline"
        label={t('assistant.clear')}
        onPress={requestConfirmation}
      />
      {dialog}
    </>
  );
}
