import { useState } from 'react';
import {
  SearchableOptionList,
  type ListOption,
} from '../../components/alerts/SearchableOptionList';
import { AppText } from '../../components/common/AppText';
import { KeyboardSafeView } from '../../components/common/KeyboardSafeView';
import { Notice } from '../../components/common/Notice';
import { t } from '../../i18n';
import {
  getCountryName,
  listCountryAliases,
  listCountryCodes,
} from '../../models/country';
import type { ScreenProps } from '../../navigation/types';
import { useLocationStore } from '../../stores/locationStore';
import { useSetting, useUpdateSettings } from '../../stores/settingsStore';

const AUTOMATIC_VALUE = 'automatic';

function listOptions(regionOverride: string | null): ListOption[] {
  return [
    {
      value: AUTOMATIC_VALUE,
      name: t('alerts.region.automatic'),
      isPinned: true,
    },
    ...listCountryCodes().map(code => ({
      value: code,
      name: getCountryName(code),
      aliases: listCountryAliases(code),
      isPinned: code === regionOverride,
    })),
  ];
}

export function RegionOverrideScreen({
  navigation,
}: ScreenProps<'RegionOverride'>) {
  const regionOverride = useSetting('regionOverride');
  const updateSettings = useUpdateSettings();
  const country = useLocationStore(state => state.country);
  const [options] = useState(() => listOptions(regionOverride));
  const selectRegion = (value: string) => {
    // The last country outranks the override, so it is cleared for the choice to take effect.
    updateSettings(
      value === AUTOMATIC_VALUE
        ? { regionOverride: null }
        : { regionOverride: value, lastCountry: null },
    );
    navigation.goBack();
  };
  return (
    <KeyboardSafeView>
      <SearchableOptionList
        role="radio"
        options={options}
        selectedValues={[regionOverride ?? AUTOMATIC_VALUE]}
        searchLabel={t('alerts.region.search')}
        header={
          country?.source === 'location' ? (
            <Notice
              tone="info"
              icon="my-location"
              message={t('alerts.region.locatedMessage', {
                country: getCountryName(country.code),
              })}
            />
          ) : (
            <AppText color="mutedText">
              {t('alerts.region.introduction')}
            </AppText>
          )
        }
        emptyState={{
          title: t('alerts.region.emptyTitle'),
          message: t('alerts.region.emptyMessage'),
        }}
        onPress={selectRegion}
      />
    </KeyboardSafeView>
  );
}
