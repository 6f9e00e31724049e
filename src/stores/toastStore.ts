import { create } from 'zustand';
import { t } from '../i18n';

export interface Toast {
  message: string;
  isError: boolean;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({
  toast: null,
}));

export function showToast(message: string): void {
  useToastStore.setState({ toast: { message, isError: false } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Resolves to whether `action` succeeded. */
export async function showToastOnFailure(
  action: Promise<unknown>,
  message: string = t('common.saveFailed'),
): Promise<boolean> {
  try {
    await action;
    return true;
  } catch {
    useToastStore.setState({ toast: { message, isError: true } });
    return false;
  }
}
