import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type Ref } from 'react';
import { ScrollView, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme';

/** The `contentContainerStyle` of a screen's ScrollView or FlatList. */
export function useScreenContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    flexGrow: 1,
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingBottom: SPACING.lg + (isAboveTabBar ? 0 : insets.bottom),
  };
}

/** A padded, scrolling screen body that stays clear of the home indicator. */
export function Screen({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[useScreenContentStyle(), contentContainerStyle]}
    />
  );
}
