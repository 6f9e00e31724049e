import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { Button, type ButtonProps } from './Button';

/** Buttons side by side, wrapping when the screen is narrow or the text large. */
export function ButtonRow({
  buttons,
  subject,
}: {
  buttons: ButtonProps[];
  subject?: string;
}) {
  return (
    <View style={styles.row}>
      {buttons.map(button => (
        <Button
          key={button.label}
          subject={subject}
          style={styles.button}
          {...button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
