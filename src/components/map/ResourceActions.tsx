import { useState } from 'react';
import { useDialNumber } from '../../hooks/useDialNumber';
import { t } from '../../i18n';
import { parsePhoneNumbers, type PhoneNumber } from '../../models/phoneNumber';
import { getDirectionsUrl, type Resource } from '../../models/resource';
import { useCoreServices } from '../../stores/appStore';
import { showToastOnFailure } from '../../stores/toastStore';
import type { ButtonProps } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Dialog } from '../common/Dialog';

export function ResourceActions({ resource }: { resource: Resource }) {
  const { system } = useCoreServices().device;
  const dialNumber = useDialNumber();
  const [isChoosingNumber, setIsChoosingNumber] = useState(false);
  const numbers = parsePhoneNumbers(resource.phone);
  const [firstNumber] = numbers;

  const callNumber = ({ dialString }: PhoneNumber) => {
    setIsChoosingNumber(false);
    dialNumber(dialString);
  };
  const openDirections = () =>
    showToastOnFailure(
      system.openUrl(getDirectionsUrl(resource, system.platform)),
      t('resources.directionsFailed'),
    );

  const buttons: ButtonProps[] = [
    {
      icon: 'directions',
      label: t('resources.directions'),
      onPress: openDirections,
    },
  ];
  if (firstNumber) {
    buttons.push({
      variant: 'secondary',
      icon: 'call',
      label: t('resources.call'),
      onPress: () =>
        numbers.length > 1
          ? setIsChoosingNumber(true)
          : callNumber(firstNumber),
    });
  }
  return (
    <>
      <ButtonRow buttons={buttons} subject={resource.name} />
      {isChoosingNumber && (
        <Dialog
          icon="call"
          title={t('resources.chooseNumber')}
          message={resource.name}
          actions={numbers.map(number => ({
            label: t('common.callNumber', { number: number.text }),
            onPress: () => callNumber(number),
          }))}
          onDismiss={() => setIsChoosingNumber(false)}
        />
      )}
    </>
  );
}
