import { t } from '../../i18n';
import type { AlertFilter, MatchedAlert } from '../../models/alert';
import { RadioChips } from '../common/RadioChips';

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
    <RadioChips
      label={t('alerts.filter.label')}
      options={filters.map(filter => ({
        value: filter,
        text: t(`alerts.filter.${filter}`),
        count: alertsByFilter[filter].length,
      }))}
      selectedValue={selectedFilter}
      onSelect={onSelect}
    />
  );
}
