import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import type { AlertFilter, MatchedAlert } from '../../models/alert';
import { SPACING } from '../../theme';
import { Chip } from '../common/Chip';

interface AlertFilterChipsProps {
  alertsByFilter: Record<AlertFilter, MatchedAlert[]>;
  selectedFilter: AlertFilter;
  onSelect(filter: AlertFilter): void;
}

export function AlertFilterChips({
  alertsByFilter,
  selectedFilter,
  onSelect,
}: AlertFilterChipsProps) {
  const filters: AlertFilter[] = ['active', 'expired'];
  if (alertsByFilter.deselected.length > 0 || selectedFilter === 'deselected') {
    filters.push('deselected');
  }
  return (
    <View
      role="radiogroup"
      aria-label={t('alerts.filter.label')}
      style={styles.row}
    >
      {filters.map(filter => (
        <Chip
          key={filter}
          role="radio"
          text={t(`alerts.filter.${filter}`)}
          count={alertsByFilter[filter].length}
          isSelected={filter === selectedFilter}
          onPress={() => onSelect(filter)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
