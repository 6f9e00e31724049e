import { union, xor } from 'es-toolkit/array';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SearchableOptionList } from '../../components/alerts/SearchableOptionList';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { KeyboardSafeView } from '../../components/common/KeyboardSafeView';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useWatchedArea } from '../../stores/alertStore';
import { useServices } from '../../stores/appStore';
import { showToastOnFailure } from '../../stores/toastStore';
import { SPACING } from '../../theme';

export function AlertAreasScreen({
  route,
  navigation,
}: ScreenProps<'AlertAreas'>) {
  const { areas } = useServices().alerts;
  const insets = useSafeAreaInsets();
  const savedNames = useWatchedArea().selectedNames;
  const [selectedNames, setSelectedNames] = useState(savedNames);
  // Fixed on mount, so that a name from a later poll is not deselected without being seen.
  const [options] = useState(() =>
    union(savedNames, areas.listSelectableNames()).map(name => ({
      name,
      value: name,
      isPinned: savedNames.includes(name),
    })),
  );
  const saveSelection = async () => {
    const offeredNames = options.map(option => option.name);
    if (
      await showToastOnFailure(
        areas.selectNames(
          route.params.countryCode,
          selectedNames,
          offeredNames,
        ),
      )
    ) {
      navigation.goBack();
    }
  };
  return (
    <KeyboardSafeView>
      <SearchableOptionList
        role="checkbox"
        options={options}
        selectedValues={selectedNames}
        searchLabel={t('alerts.areas.search')}
        header={
          <AppText color="mutedText">{t('alerts.areas.introduction')}</AppText>
        }
        emptyState={{
          title: t('alerts.areas.emptyTitle'),
          message: t('alerts.areas.emptyMessage'),
        }}
        onPress={name => setSelectedNames(names => xor(names, [name]))}
      />
      <View style={[styles.footer, { marginBottom: insets.bottom }]}>
        <Button
          label={
            selectedNames.length > 0
              ? t('alerts.areas.saveCount', { count: selectedNames.length })
              : t('alerts.areas.save')
          }
          onPress={saveSelection}
        />
      </View>
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
