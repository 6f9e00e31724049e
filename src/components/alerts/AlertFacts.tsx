import { View } from 'react-native';
import { AppText } from '../common/AppText';

/** Omits the facts that have no value. */
export function AlertFacts({
  facts,
}: {
  facts: [label: string, value: string | null][];
}) {
  return facts
    .filter(([, value]) => value)
    .map(([label, value]) => (
      <View key={label}>
        <AppText variant="badge" color="mutedText">
          {label}
        </AppText>
        <AppText selectable>{value}</AppText>
      </View>
    ));
}
