import { useState } from 'react';
import { t } from '../../i18n';
import { useServices } from '../../stores/appStore';
import { useAssistantStore } from '../../stores/assistantStore';
import { showToastOnFailure } from '../../stores/toastStore';
import { Dialog } from '../common/Dialog';
import { IconButton } from '../common/IconButton';

export function ClearChatButton() {
  const { assistant } = useServices();
  const isEmpty = useAssistantStore(state => state.messages.length === 0);
  const [isConfirming, setIsConfirming] = useState(false);
  if (isEmpty) {
    return null;
  }
  const clearChat = () => {
    setIsConfirming(false);
    showToastOnFailure(assistant.clearChat());
  };
  return (
    <>
      <IconButton
        variant="plain"
        icon="delete-outline"
        label={t('assistant.clear')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          icon="delete-outline"
          tone="danger"
          title={t('assistant.clearTitle')}
          message={t('assistant.clearMessage')}
          actions={[
            {
              label: t('assistant.clearConfirm'),
              variant: 'danger',
              onPress: clearChat,
            },
          ]}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
