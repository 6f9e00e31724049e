import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useWatchedArea } from '../../stores/alertStore';
import { Notice } from '../common/Notice';

/** Asks for an area selection when there is no position, or when a position is not enough. */
export function AreaPrompt({
  hasUnconfirmedAlerts,
}: {
  hasUnconfirmedAlerts: boolean;
}) {
  const navigation = useAppNavigation();
  const { countryCode, source, selectedNames } = useWatchedArea();
  const isRequired = source === 'none';
  const isUseful = hasUnconfirmedAlerts && selectedNames.length === 0;
  if (!countryCode || !(isRequired || isUseful)) {
    return null;
  }
  return (
    <Notice
      icon="place"
      tone={isRequired ? 'warning' : 'info'}
      message={t(
        isRequired
          ? 'alerts.areas.requiredMessage'
          : 'alerts.areas.optionalMessage',
      )}
      action={{
        label: t('alerts.areas.choose'),
        onPress: () => navigation.navigate('AlertAreas', { countryCode }),
      }}
    />
  );
}
