import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { t } from '../../i18n';
import { getCountryName } from '../../models/country';
import {
  useAlertCoverage,
  useAlertProviders,
  useWatchedArea,
} from '../../stores/alertStore';
import { useLocationStore } from '../../stores/locationStore';
import { SPACING } from '../../theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { formatCoverage, formatLastUpdated } from './alertPresentation';
import { useRefreshAlerts } from './useRefreshAlerts';

/** The area and country in force, the time of the last refresh, and the refresh button. */
export function AreaSummary({ now }: { now: number }) {
  const refreshAlerts = useRefreshAlerts();
  const area = useWatchedArea();
  const country = useLocationStore(state => state.country);
  const coverage = useAlertCoverage(now);
  const isPolling = useAlertProviders().some(provider => provider.isPolling);
  useAnnouncement(
    useIsFocused() ? formatCoverage(coverage, 'summary', now) : null,
  );
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="section" role="heading">
          {country
            ? t(`alerts.areaSource.${area.source}`)
            : t('alerts.unknownCountry')}
        </AppText>
        {country && (
          <AppText variant="secondary" color="mutedText">
            {t('alerts.countryInForce', {
              country: getCountryName(country.code),
              source: t(`alerts.countrySource.${country.source}`),
            })}
          </AppText>
        )}
        <AppText variant="secondary" color="mutedText">
          {isPolling
            ? t('alerts.coverage.checking.summary')
            : formatLastUpdated(coverage.lastUpdatedAt, now)}
        </AppText>
      </View>
      <IconButton
        icon="refresh"
        label={t('alerts.refresh')}
        disabled={isPolling || coverage.status === 'offline'}
        onPress={refreshAlerts}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
