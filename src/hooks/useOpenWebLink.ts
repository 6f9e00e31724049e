import { t } from '../i18n';
import { useCoreServices } from '../stores/appStore';
import { showToast } from '../stores/toastStore';

/** Opens a URL validated by `webUrlSchema` when online, and copies it otherwise. */
export function useOpenWebLink(): (url: string) => void {
  const { device, network } = useCoreServices();
  return url => {
    const copyLink = (message: string) => {
      device.system.copyText(url);
      showToast(message);
    };
    if (network.isOnline) {
      device.system
        .openUrl(url)
        .catch(() => copyLink(t('common.linkNotOpened')));
    } else {
      copyLink(t('common.linkCopied'));
    }
  };
}
