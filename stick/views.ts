import { stickDisplay } from '../src/i18n/en/stickDisplay';
import {
  createPlainPage,
  formatMoreLabel,
  type ScreenHeader,
  type ScreenPage,
} from '../src/models/stickScreen';
import { getDeviceName } from './advertising';
import { connection, revokeAuthentication } from './connection';
import { eraseState, FIRMWARE_VERSION, saveValue, stored } from './state';
import { getStatusHeader } from './statusHeader';
import { requestVoiceQuestion } from './statusReports';

interface TouchButton {
  label: string;
  onTouch(): void;
}

interface View {
  header: ScreenHeader;
  page: ScreenPage;
  /** Left, then right. A confirmation is opposite the button that opened it, to resist double taps. */
  buttons: (TouchButton | null)[];
  onHeaderTouch?(): void;
}

type Route = 'profile' | 'confirmCancel' | 'about' | 'confirmErase';

const LABELS = stickDisplay.buttons;

let route: Route = 'profile';
let pageIndex = 0;

export function resetRoute(): void {
  route = 'profile';
  pageIndex = 0;
}

function createRouteButton(label: string, targetRoute: Route): TouchButton {
  return { label, onTouch: () => (route = targetRoute) };
}

function getPairingView(): View {
  const pairing = connection.pairing;
  if (pairing && pairing.decision === 'pending') {
    return {
      header: {
        tone: 'info',
        title: stickDisplay.pairingTitle,
        detail: stickDisplay.pairQuestion,
      },
      page: createPlainPage(stickDisplay.pairAdvice),
      buttons: [
        {
          label: LABELS.decline,
          onTouch: () => (pairing.decision = 'refused'),
        },
        { label: LABELS.pair, onTouch: () => (pairing.decision = 'accepted') },
      ],
    };
  }
  if (pairing) {
    return {
      header: {
        tone: 'info',
        title: stickDisplay.pairingTitle,
        detail: stickDisplay.waitingForPhone,
      },
      page: createPlainPage(''),
      buttons: [],
    };
  }
  if (connection.passkey) {
    return {
      header: {
        tone: 'info',
        title: connection.passkey,
        detail: stickDisplay.passkeyDetail,
      },
      page: createPlainPage(stickDisplay.passkeySteps),
      buttons: [],
    };
  }
  return {
    header: {
      tone: 'warning',
      title: stickDisplay.unpairedTitle,
      detail: getDeviceName(),
    },
    page: createPlainPage(stickDisplay.pairingSteps),
    buttons: [],
  };
}

function getActionButton(): TouchButton | null {
  if (connection.isAuthenticated) {
    return { label: LABELS.ask, onTouch: requestVoiceQuestion };
  }
  return stored.press
    ? createRouteButton(LABELS.cancelSos, 'confirmCancel')
    : null;
}

function getProfileView(): View {
  const pages = stored.pages || [createPlainPage(stickDisplay.noProfile)];
  const index = pageIndex % pages.length;
  const moreLabel = formatMoreLabel(index, pages.length);
  return {
    header: getStatusHeader(),
    page: pages[index]!,
    buttons: [
      getActionButton(),
      moreLabel
        ? { label: moreLabel, onTouch: () => (pageIndex = index + 1) }
        : null,
    ],
    onHeaderTouch: () => (route = 'about'),
  };
}

function cancelPress(): void {
  resetRoute();
  saveValue('press', null);
}

function eraseStick(): void {
  resetRoute();
  revokeAuthentication();
  eraseState();
  NRF.disconnect();
}

export function getCurrentView(): View {
  if (!stored.key) {
    return getPairingView();
  }
  // Once the phone is connected it has the press, and only the phone can cancel the SOS.
  if (route === 'confirmCancel' && connection.isAuthenticated) {
    resetRoute();
  }
  switch (route) {
    case 'confirmCancel':
      return {
        header: {
          tone: 'danger',
          title: stickDisplay.cancelTitle,
          detail: stickDisplay.cancelDetail,
        },
        page: createPlainPage(stickDisplay.cancelAdvice),
        buttons: [
          createRouteButton(LABELS.keep, 'profile'),
          { label: LABELS.confirmCancel, onTouch: cancelPress },
        ],
      };
    case 'about':
      return {
        header: {
          tone: 'info',
          title: stickDisplay.aboutTitle,
          detail: getDeviceName(),
        },
        page: createPlainPage(
          [
            `${stickDisplay.battery}${E.getBattery()}%`,
            stickDisplay.firmware + FIRMWARE_VERSION,
          ].join('\n'),
        ),
        buttons: [
          createRouteButton(LABELS.erase, 'confirmErase'),
          createRouteButton(LABELS.back, 'profile'),
        ],
      };
    case 'confirmErase':
      return {
        header: {
          tone: 'danger',
          title: stickDisplay.eraseTitle,
          detail: stickDisplay.eraseDetail,
        },
        page: createPlainPage(stickDisplay.eraseAdvice),
        buttons: [
          createRouteButton(LABELS.keep, 'profile'),
          { label: LABELS.confirmErase, onTouch: eraseStick },
        ],
      };
    default:
      return getProfileView();
  }
}
