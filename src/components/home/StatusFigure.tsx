import { StyleSheet } from 'react-native';
import { SPACING, type Tone } from '../../theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

interface StatusFigureProps {
  value: string;
  title: string;
  /** A few words that qualify the value, such as "Offline since 14:05". */
  detail?: string;
  tone: Tone;
  onPress(): void;
}

/** One column of Home's status card. */
export function StatusFigure({
  value,
  title,
  detail,
  tone,
  onPress,
}: StatusFigureProps) {
  return (
    <Touchable
      label={[title, value, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.figure}
    >
      <AppText variant="badge" color="mutedText" align="center">
        {title}
      </AppText>
      <AppText variant="heading" tone={tone} align="center">
        {value}
      </AppText>
      {detail ? (
        <AppText variant="caption" color="mutedText" align="center">
          {detail}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
