import { useStatusAnnouncement } from '../../hooks/useAnnouncement';
import { t } from '../../i18n';
import {
  formatOutgoingDetail,
  formatOutgoingTitle,
} from '../../i18n/formatSos';
import { useIsStorageOpen } from '../../stores/appStore';
import { useIsOnline } from '../../stores/networkStore';
import {
  useActiveIncomingSos,
  useBluetoothStatus,
  useSosStore,
} from '../../stores/sosStore';
import { useStickProblem, useStickState } from '../../stores/stickStore';
import { DownloadAnnouncer } from './DownloadAnnouncer';

function useStickStatus(): string | null {
  const { connection } = useStickState();
  const problem = useStickProblem();
  if (problem) {
    return `${t(`stick.problems.${problem}.title`)}. ${t(`stick.problems.${problem}.banner`)}`;
  }
  return connection === 'connected' ? t('announcements.stickConnected') : null;
}

/** Tells a screen reader of status changes, whichever screen is open. */
export function StatusAnnouncer() {
  const isOnline = useIsOnline();
  const isBluetoothOff = useBluetoothStatus() === 'off';
  const incomingCount = useActiveIncomingSos().length;
  const outgoingStatus = useSosStore(
    ({ outgoing }) =>
      outgoing &&
      `${formatOutgoingTitle(outgoing)}. ${formatOutgoingDetail(outgoing)}`,
  );

  useStatusAnnouncement(outgoingStatus);
  useStatusAnnouncement(t('sos.incoming.alarm', { count: incomingCount }));
  useStatusAnnouncement(isBluetoothOff ? t('sos.bluetooth.off') : null);
  useStatusAnnouncement(useStickStatus());
  // Connectivity reads as offline until the system reports it, and an online launch is not news.
  useStatusAnnouncement(
    t(isOnline ? 'announcements.online' : 'announcements.offline'),
    t('announcements.online'),
  );

  return useIsStorageOpen() ? <DownloadAnnouncer /> : null;
}
