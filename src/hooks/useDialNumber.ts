import { t } from '../i18n';
import { useCoreServices } from '../stores/appStore';
import { showToastOnFailure } from '../stores/toastStore';

/** The number must contain only digits, after an optional "+". */
export function useDialNumber(): (number: string) => void {
  const { device } = useCoreServices();
  return number =>
    showToastOnFailure(
      device.system.openUrl(`tel:${number}`),
      t('common.callFailed', { number }),
    );
}
