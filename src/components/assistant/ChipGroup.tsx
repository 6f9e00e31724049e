import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { AppText } from '../common/AppText';

/** Wrapping chips under an optional title. Renders nothing without chips. */
export function ChipGroup({
  title,
  children,
}: PropsWithChildren<{ title?: string }>) {
  if (Children.count(children) === 0) {
    return null;
  }
  return (
    <View>
      {title ? (
        <AppText variant="label" color="mutedText">
          {title}
        </AppText>
      ) : null}
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
