import { useState } from 'react';
import { Dialog, type DialogProps } from './Dialog';

interface ConfirmationOptions extends Omit<
  DialogProps,
  'actions' | 'onDismiss'
> {
  confirmLabel: string;
  onConfirm(): void;
}

/** Render `dialog`; it is null until `requestConfirmation` opens it. */
export function useConfirmation({
  confirmLabel,
  onConfirm,
  tone = 'danger',
  ...dialogProps
}: ConfirmationOptions) {
  const [isOpen, setIsOpen] = useState(false);
  const handleConfirm = () => {
    setIsOpen(false);
    onConfirm();
  };
  return {
    requestConfirmation: () => setIsOpen(true),
    dialog: isOpen ? (
      <Dialog
        {...dialogProps}
        tone={tone}
        actions={[
          {
            label: confirmLabel,
            variant: tone === 'danger' ? 'danger' : 'primary',
            onPress: handleConfirm,
          },
        ]}
        onDismiss={() => setIsOpen(false)}
      />
    ) : null,
  };
}
