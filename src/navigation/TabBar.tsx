import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon, type IconName } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { t } from '../i18n';
import { createStyles, RADIUS, SPACING } from '../theme';
import type { TabParams } from './types';

export const TABS: Record<keyof TabParams, { label: string; icon: IconName }> =
  {
    Home: { label: t('common.tabs.home'), icon: 'home' },
    Assistant: { label: t('common.tabs.assistant'), icon: 'forum' },
    Guides: { label: t('common.tabs.guides'), icon: 'menu-book' },
    Map: { label: t('common.tabs.map'), icon: 'map' },
    Alerts: { label: t('common.tabs.alerts'), icon: 'notifications' },
    Settings: { label: t('common.tabs.settings'), icon: 'settings' },
  };

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { label, icon } = TABS[route.name as keyof TabParams];
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'mutedText';
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={label}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <Icon name={icon} color={color} />
            {/* As in the system tab bars, labels keep their size so that every tab fits. */}
            <AppText variant="caption" color={color} allowFontScaling={false}>
              {label}
            </AppText>
            <View
              style={[styles.indicator, isSelected && styles.selectedIndicator]}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACING.sm,
    paddingBottom: 2,
  },
  indicator: { width: 28, height: 3, borderRadius: RADIUS.pill },
  selectedIndicator: { backgroundColor: colors.primary },
}));
