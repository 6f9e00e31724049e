import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { t } from '../../i18n';
import { useCoreServices } from '../../stores/appStore';
import { useTourniquetTime } from '../../stores/cardStore';
import { showToastOnFailure } from '../../stores/toastStore';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { IconButton } from '../common/IconButton';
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
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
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

  const clearTime = () => {
    setIsConfirmingClear(false);
    showToastOnFailure(tourniquet.clearTime());
  };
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
            onPress={() => setIsConfirmingClear(true)}
          />
        }
      />
      {isConfirmingClear && (
        <Dialog
          icon="timer"
          tone="danger"
          title={t('cards.tourniquet.clearTitle')}
          message={t('cards.tourniquet.clearMessage')}
          actions={[
            {
              label: t('cards.tourniquet.confirmClear'),
              variant: 'danger',
              onPress: clearTime,
            },
          ]}
          onDismiss={() => setIsConfirmingClear(false)}
        />
      )}
    </>
  );
}
