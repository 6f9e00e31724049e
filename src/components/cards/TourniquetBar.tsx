import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { t } from '../../i18n';
import { useCoreServices } from '../../stores/appStore';
import { useTourniquetTime } from '../../stores/cardStore';
import { showToastOnFailure } from '../../stores/toastStore';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { useConfirmation } from '../common/useConfirmation';
import { ToolStatus } from './ToolStatus';

/** Exact to the minute, because "1 hour ago" would understate 1 h 55 min. */
function formatElapsedTime(appliedAt: number, now: number): string {
  const totalMinutes = Math.max(0, differenceInMinutes(now, appliedAt));
  const values = {
    date: format(appliedAt, 'd MMM'),
    hours: Math.floor(totalMinutes / 60),
    minutes: totalMinutes % 60,
  };
  return values.hours > 0
    ? t('cards.tourniquet.hoursAgo', values)
    : t('cards.tourniquet.minutesAgo', values);
}

export function TourniquetBar() {
  const { tourniquet } = useCoreServices();
  const appliedAt = useTourniquetTime();
  const now = useCurrentTime();
  const { dialog, requestConfirmation } = useConfirmation({
    icon: 'timer',
    title: t('cards.tourniquet.clearTitle'),
    message: t('cards.tourniquet.clearMessage'),
    confirmLabel: t('cards.tourniquet.confirmClear'),
    onConfirm: () => showToastOnFailure(tourniquet.clearTime()),
  });
  if (appliedAt === null) {
    return (
      <Button
        variant="dangerSecondary"
        icon="timer"
        label={t('cards.tourniquet.record')}
        onPress={() => showToastOnFailure(tourniquet.recordTime())}
      />
    );
  }

  return (
    <>
      <ToolStatus
        title={t('cards.tourniquet.appliedAt', {
          time: format(appliedAt, 'HH:mm'),
        })}
        detail={formatElapsedTime(appliedAt, now)}
        action={
          <IconButton
            icon="delete-outline"
            label={t('cards.tourniquet.clear')}
            onPress={requestConfirmation}
          />
        }
      />
      {dialog}
    </>
  );
}
