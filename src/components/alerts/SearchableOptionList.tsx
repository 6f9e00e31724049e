import { sortBy } from 'es-toolkit/array';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { createStyles, SPACING } from '../../theme';
import { normalizeName } from '../../utils/normalizeName';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { Icon } from '../common/Icon';
import { useScreenContentStyle } from '../common/Screen';
import { TextField } from '../common/TextField';
import { Touchable } from '../common/Touchable';

const ICONS = {
  radio: { on: 'radio-button-checked', off: 'radio-button-unchecked' },
  checkbox: { on: 'check-box', off: 'check-box-outline-blank' },
} as const;

export interface ListOption {
  value: string;
  name: string;
  /** Other names that a search finds this option by. */
  aliases?: string[];
  /** Pinned options are listed first. */
  isPinned: boolean;
}

interface SearchableOptionListProps {
  options: ListOption[];
  selectedValues: string[];
  role: keyof typeof ICONS;
  searchLabel: string;
  header: ReactElement;
  emptyState: { title: string; message: string };
  onPress(value: string): void;
}

function indexOptions(options: ListOption[]) {
  const indexedOptions = options.map(option => ({
    ...option,
    searchNames: [option.name, ...(option.aliases ?? [])].map(normalizeName),
  }));
  return sortBy(indexedOptions, [
    option => !option.isPinned,
    option => option.searchNames[0],
  ]);
}

export function SearchableOptionList({
  options,
  selectedValues,
  role,
  searchLabel,
  header,
  emptyState,
  onPress,
}: SearchableOptionListProps) {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const indexedOptions = useMemo(() => indexOptions(options), [options]);
  const searchText = normalizeName(query);
  return (
    <>
      <View style={styles.search}>
        <TextField
          isSearch
          label={searchLabel}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
        />
      </View>
      <FlatList
        data={indexedOptions.filter(option =>
          option.searchNames.some(name => name.includes(searchText)),
        )}
        keyExtractor={option => option.value}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        contentContainerStyle={[useScreenContentStyle(), styles.list]}
        ListHeaderComponent={searchText ? null : header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={<EmptyState icon="search-off" {...emptyState} />}
        renderItem={({ item: { name, value } }) => {
          const isSelected = selectedValues.includes(value);
          return (
            <Touchable
              role={role}
              label={name}
              aria-checked={isSelected}
              onPress={() => onPress(value)}
              style={styles.row}
            >
              <Icon
                name={ICONS[role][isSelected ? 'on' : 'off']}
                color={isSelected ? 'primary' : 'mutedText'}
              />
              <AppText style={styles.name}>{name}</AppText>
            </Touchable>
          );
        }}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  search: { padding: SPACING.lg, paddingBottom: SPACING.sm },
  list: { gap: 0, paddingTop: SPACING.xs },
  header: { marginBottom: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  name: { flex: 1 },
}));
