import { stickDisplay } from '../src/i18n/en/stickDisplay';
import { READY_HEADER, type ScreenHeader } from '../src/models/stickScreen';
import { connection } from './connection';
import { getActiveSos, stored, type HeldSos } from './state';

function getSentDetail(sos: HeldSos): string {
  if (connection.isAuthenticated) {
    return stickDisplay.nobodyYet;
  }
  return sos.isHandedOver
    ? stickDisplay.handedOver
    : stickDisplay.stickOffering;
}

/** "Sent" needs the phone's confirmation, and "received" needs receipts that it has verified. */
export function getStatusHeader(): ScreenHeader {
  const sos = getActiveSos();
  if (stored.press) {
    return {
      tone: 'danger',
      title: stickDisplay.notSentTitle,
      detail: connection.isAuthenticated
        ? stickDisplay.waitingForPhone
        : stickDisplay.phoneUnreachable,
    };
  }
  if (sos && sos.peerCount > 0) {
    return {
      tone: 'safe',
      title: stickDisplay.receivedTitle,
      detail: stickDisplay.receivedBy + sos.peerCount,
    };
  }
  if (sos) {
    return {
      tone: 'warning',
      title: stickDisplay.sentTitle,
      detail: getSentDetail(sos),
    };
  }
  if (stored.sos) {
    return {
      tone: 'danger',
      title: stickDisplay.expired.title,
      detail: stickDisplay.expired.detail,
    };
  }
  return connection.isAuthenticated
    ? READY_HEADER
    : {
        tone: 'warning',
        title: stickDisplay.noPhone.title,
        detail: stickDisplay.noPhone.detail,
      };
}
