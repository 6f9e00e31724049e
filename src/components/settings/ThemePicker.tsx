import { View } from 'react-native';
import { t } from '../../i18n';
import { THEME_PREFERENCES } from '../../models/settings';
import { useSetting, useUpdateSettings } from '../../stores/settingsStore';
import { createStyles, RADIUS, SPACING } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const THEME_ICONS = {
  light: 'light-mode',
  dark: 'dark-mode',
  system: 'brightness-auto',
} as const;

export function ThemePicker() {
  const styles = useStyles();
  const currentTheme = useSetting('theme');
  const updateSettings = useUpdateSettings();
  return (
    <View
      role="radiogroup"
      aria-label={t('settings.appearance')}
      style={styles.row}
    >
      {THEME_PREFERENCES.map(theme => {
        const isSelected = theme === currentTheme;
        const tone = isSelected ? 'info' : undefined;
        return (
          <Touchable
            key={theme}
            role="radio"
            label={t(`settings.theme.${theme}`)}
            aria-checked={isSelected}
            onPress={() => updateSettings({ theme })}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            <Icon
              name={isSelected ? 'check-circle' : THEME_ICONS[theme]}
              tone={tone}
            />
            <AppText variant="label" tone={tone}>
              {t(`settings.theme.${theme}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  tile: {
    flexGrow: 1,
    minWidth: 76,
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selectedTile: {
    borderColor: colors.primary,
    backgroundColor: tones.info.tint,
  },
}));
