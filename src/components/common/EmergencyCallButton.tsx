import { useDialNumber } from '../../hooks/useDialNumber';
import { t } from '../../i18n';
import { getCountryName } from '../../models/country';
import { useEmergencyNumber } from '../../stores/locationStore';
import { Button, type ButtonProps } from './Button';

export function EmergencyCallButton({
  variant = 'danger',
}: Pick<ButtonProps, 'variant'>) {
  const { number, countryCode } = useEmergencyNumber();
  const dialNumber = useDialNumber();
  return (
    <Button
      variant={variant}
      icon="call"
      label={t('common.callNumber', { number })}
      detail={
        countryCode
          ? t('common.numberForCountry', {
              country: getCountryName(countryCode),
            })
          : t('common.internationalNumber')
      }
      onPress={() => dialNumber(number)}
    />
  );
}
