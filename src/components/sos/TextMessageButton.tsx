import { t } from '../../i18n';
import { formatTextMessage } from '../../i18n/formatSos';
import type { OutgoingSos } from '../../models/sos';
import { useCoreServices } from '../../stores/appStore';
import { showToast } from '../../stores/toastStore';
import { Button } from '../common/Button';

/** The user chooses the recipient, because many emergency numbers do not accept texts. */
export function TextMessageButton({ sos }: { sos: OutgoingSos }) {
  const { clock, system } = useCoreServices().device;
  const composeMessage = () => {
    const text = formatTextMessage(sos, clock.getTime());
    const separator = system.platform === 'ios' ? '&' : '?';
    system
      .openUrl(`sms:${separator}body=${encodeURIComponent(text)}`)
      .catch(() => {
        system.copyText(text);
        showToast(t('sos.status.textFailed'));
      });
  };
  return (
    <Button
      variant="secondary"
      icon="sms"
      label={t('sos.status.sendText')}
      detail={t(
        sos.lat === null
          ? 'sos.status.sendTextDetailNoPosition'
          : 'sos.status.sendTextDetail',
      )}
      onPress={composeMessage}
    />
  );
}
