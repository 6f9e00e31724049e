import { Modal, ScrollView, View } from 'react-native';
import { t } from '../../i18n';
import { createStyles, RADIUS, SPACING, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export interface DialogProps {
  title: string;
  message: string;
  icon: IconName;
  tone?: Tone;
  actions: ButtonProps[];
  dismissLabel?: string;
  onDismiss(): void;
}

/** Open while mounted. */
export function Dialog({
  title,
  message,
  icon,
  tone,
  actions,
  dismissLabel = t('common.cancel'),
  onDismiss,
}: DialogProps) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.backdrop}
        contentContainerStyle={styles.content}
      >
        <View style={styles.dialog} onAccessibilityEscape={onDismiss}>
          <View style={styles.icon}>
            <IconTile icon={icon} tone={tone} size={72} shape="circle" />
          </View>
          <AppText variant="heading" role="heading" align="center">
            {title}
          </AppText>
          <AppText color="mutedText" align="center">
            {message}
          </AppText>
          {actions.map(action => (
            <Button key={action.label} {...action} />
          ))}
          <Button variant="plain" label={dismissLabel} onPress={onDismiss} />
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxxl,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: SPACING.md,
    padding: SPACING.xl,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  icon: { alignItems: 'center' },
}));
