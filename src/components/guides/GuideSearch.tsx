import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { useGuideSearch } from '../../stores/guideSearchStore';
import { SPACING } from '../../theme';
import { IconButton } from '../common/IconButton';
import { KeyboardSafeView } from '../common/KeyboardSafeView';
import { Screen } from '../common/Screen';
import { TextField } from '../common/TextField';
import { GuideSearchResults } from './GuideSearchResults';

const MAX_SEARCH_LENGTH = 100;

/** A screen body with a search field. Shows `children` while the field is empty. */
export function GuideSearch({ children }: PropsWithChildren) {
  const [text, setText] = useState('');
  const searchText = text.trim();
  const results = useGuideSearch(searchText);
  const clearSearch = () => setText('');
  return (
    <KeyboardSafeView>
      <View style={styles.searchRow}>
        <View style={styles.field}>
          <TextField
            isSearch
            label={t('guideSearch.label')}
            value={text}
            maxLength={MAX_SEARCH_LENGTH}
            autoCapitalize="none"
            autoCorrect={false}
            onChangeText={setText}
          />
        </View>
        {text !== '' && (
          <IconButton
            icon="close"
            label={t('guideSearch.clear')}
            onPress={clearSearch}
          />
        )}
      </View>
      {searchText === '' ? (
        <Screen>{children}</Screen>
      ) : (
        <GuideSearchResults results={results} onClear={clearSearch} />
      )}
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  field: { flex: 1 },
});
