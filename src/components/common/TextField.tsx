import { TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { t } from '../../i18n';
import {
  CONTROL_HEIGHT,
  createStyles,
  RADIUS,
  SPACING,
  useTheme,
} from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  error?: string;
  /** Shows a search icon, and the label as the placeholder. */
  isSearch?: boolean;
}

export function TextField({
  label,
  hint,
  error,
  isSearch,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const searchPlaceholder = useIsLargeText() ? t('common.search') : label;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {!isSearch && <AppText variant="label">{label}</AppText>}
      <View style={styles.inputFrame}>
        <TextInput
          aria-label={label}
          placeholder={isSearch ? searchPlaceholder : undefined}
          placeholderTextColor={colors.mutedText}
          enterKeyHint={isSearch ? 'search' : undefined}
          {...inputProps}
          style={[
            styles.input,
            isSearch && styles.searchInput,
            inputProps.multiline && styles.multilineInput,
            Boolean(error) && styles.invalidInput,
          ]}
        />
        {isSearch && (
          <View style={styles.searchIcon}>
            <Icon name="search" color="mutedText" />
          </View>
        )}
      </View>
      {error ? (
        <AppText variant="secondary" tone="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="mutedText">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  field: { gap: SPACING.xs },
  inputFrame: { justifyContent: 'center' },
  input: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
    color: colors.text,
    fontSize: 16,
  },
  searchInput: { paddingLeft: 44 },
  multilineInput: { minHeight: 88, textAlignVertical: 'top' },
  invalidInput: { borderColor: tones.danger.text },
  searchIcon: { position: 'absolute', left: SPACING.md, pointerEvents: 'none' },
}));
