import { compact, noop } from 'es-toolkit';
import { useState, type ComponentProps } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { t } from '../../i18n';
import { isOutgoingSosActive, needsDelivery } from '../../models/sos';
import {
  useApplication,
  useCoreServices,
  useIsStorageOpen,
} from '../../stores/appStore';
import { useSosStore } from '../../stores/sosStore';
import { useStickState } from '../../stores/stickStore';
import { showToast, showToastOnFailure } from '../../stores/toastStore';
import type { ButtonProps } from '../common/Button';
import { Dialog } from '../common/Dialog';

type WipeStep = Omit<ComponentProps<typeof Dialog>, 'onDismiss'>;

/** Null once no SOS or "I'm safe" awaits delivery, or the user has skipped the step. */
function useSosStep(): WipeStep | null {
  const { scope, bluetooth, sos } = useCoreServices();
  const outgoing = useSosStore(state => state.outgoing);
  const [isSkipped, setIsSkipped] = useState(false);
  if (isSkipped || !needsDelivery(outgoing)) {
    return null;
  }
  const isActive = isOutgoingSosActive(outgoing);
  const stepName = isActive ? 'activeSos' : 'pendingSafe';
  const sendSafeAction: ButtonProps = {
    label: t('wipe.activeSos.sendSafe'),
    onPress() {
      sos.cancelSos();
      if (needsDelivery(sos.store.getState().outgoing)) {
        scope.runTask(() => bluetooth.requestEnable());
      }
    },
  };
  const skipAction: ButtonProps = {
    label: t(`wipe.${stepName}.skip`),
    variant: 'dangerSecondary',
    onPress: () => setIsSkipped(true),
  };
  return {
    icon: isActive ? 'sos' : 'bluetooth-searching',
    tone: 'warning',
    title: t(`wipe.${stepName}.title`),
    message: t(`wipe.${stepName}.message`),
    actions: isActive ? [sendSafeAction, skipAction] : [skipAction],
  };
}

function useStickWarning(): string | null {
  const { stick, connection } = useStickState();
  if (!useIsStorageOpen()) {
    return t('wipe.stick.unknown');
  }
  if (!stick) {
    return null;
  }
  return t(
    connection === 'connected'
      ? 'wipe.stick.connected'
      : 'wipe.stick.outOfReach',
  );
}

/** All steps share one Dialog, because iOS cannot present a modal while another is closing. */
export function WipeDialog({ onDismiss }: { onDismiss(): void }) {
  const application = useApplication();
  const stickWarning = useStickWarning();
  const isSafeDelivered = useSosStore(
    state => state.outgoing?.isCancelAcknowledged,
  );
  const [isWiping, setIsWiping] = useState(false);
  const wipeAllData = async () => {
    setIsWiping(true);
    const { isStickErased } = await application.wipeAllData();
    if (!isStickErased) {
      showToast(t('wipe.stick.notErased'));
    }
  };
  const step: WipeStep = useSosStep() ?? {
    icon: 'delete-forever',
    tone: 'danger',
    title: t('wipe.title'),
    message: compact([
      isSafeDelivered && t('sos.status.cancelReceived'),
      t('wipe.message'),
      stickWarning,
    ]).join('\n\n'),
    actions: [
      {
        label: t(isWiping ? 'wipe.inProgress' : 'wipe.confirm'),
        variant: 'danger',
        disabled: isWiping,
        onPress: () => showToastOnFailure(wipeAllData(), t('wipe.failed')),
      },
    ],
  };
  useAnnouncement(step.message);
  return <Dialog {...step} onDismiss={isWiping ? noop : onDismiss} />;
}
