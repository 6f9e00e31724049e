import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { AlertCard } from '../../components/alerts/AlertCard';
import { AlertFilterChips } from '../../components/alerts/AlertFilterChips';
import { AreaPrompt } from '../../components/alerts/AreaPrompt';
import { AreaSettings } from '../../components/alerts/AreaSettings';
import { AreaSummary } from '../../components/alerts/AreaSummary';
import { CoverageMessage } from '../../components/alerts/CoverageMessage';
import { ProviderList } from '../../components/alerts/ProviderList';
import { useRefreshAlerts } from '../../components/alerts/useRefreshAlerts';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadingState } from '../../components/common/LoadingState';
import { Notice } from '../../components/common/Notice';
import { PermissionNotice } from '../../components/common/PermissionNotice';
import { useScreenContentStyle } from '../../components/common/Screen';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { t } from '../../i18n';
import { groupAlertsByFilter, type AlertFilter } from '../../models/alert';
import { useAlertStore, useAreAlertsLoaded } from '../../stores/alertStore';
import { SPACING } from '../../theme';

export function AlertsScreen() {
  const refreshAlerts = useRefreshAlerts();
  const isLoaded = useAreAlertsLoaded();
  const now = useCurrentTime();
  const contentStyle = useScreenContentStyle();
  const { alerts, hasSaveFailed } = useAlertStore(state => state);
  const [filter, setFilter] = useState<AlertFilter>('active');
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!isLoaded) {
    return <LoadingState />;
  }

  const alertsByFilter = groupAlertsByFilter(alerts, now);
  const isCoverageInEmptyState =
    filter === 'active' && alertsByFilter.active.length === 0;
  const handlePullToRefresh = () => {
    setIsRefreshing(true);
    refreshAlerts().finally(() => setIsRefreshing(false));
  };
  return (
    <FlatList
      data={alertsByFilter[filter]}
      renderItem={({ item }) => <AlertCard alert={item} now={now} />}
      windowSize={7}
      refreshing={isRefreshing}
      onRefresh={handlePullToRefresh}
      contentContainerStyle={contentStyle}
      ListHeaderComponentStyle={styles.section}
      ListHeaderComponent={
        <>
          <AreaSummary now={now} />
          {!isCoverageInEmptyState && (
            <CoverageMessage variant="notice" now={now} />
          )}
          {hasSaveFailed && <Notice message={t('alerts.saveFailed')} />}
          <AreaPrompt
            hasUnconfirmedAlerts={alertsByFilter.active.some(
              alert => alert.match === 'unconfirmed',
            )}
          />
          <AlertFilterChips
            alertsByFilter={alertsByFilter}
            selectedFilter={filter}
            onSelect={setFilter}
          />
        </>
      }
      ListEmptyComponent={
        filter === 'active' ? (
          <CoverageMessage variant="emptyState" now={now} />
        ) : (
          <EmptyState
            icon="inbox"
            tone="neutral"
            title={t(`alerts.empty.${filter}Title`)}
            message={t(`alerts.empty.${filter}Message`)}
          />
        )
      }
      ListFooterComponentStyle={styles.section}
      ListFooterComponent={
        <>
          <PermissionNotice name="notifications" />
          <PermissionNotice name="location" />
          <ProviderList now={now} />
          <AreaSettings />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.md } });
