import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { useServices } from '../../stores/appStore';
import { useAssistantStore } from '../../stores/assistantStore';
import { SPACING, useTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';

/** Stays above the question field while a reply is in progress, so Stop is always in reach. */
export function ReplyStatus() {
  const { assistant } = useServices();
  const { colors } = useTheme();
  const isSearching = useAssistantStore(state => state.isSearching);
  const isGenerating = useAssistantStore(
    state => state.generatingMessageId !== null,
  );
  if (!isSearching && !isGenerating) {
    return null;
  }
  return (
    <View style={styles.row}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <AppText variant="secondary" color="mutedText" style={styles.text}>
        {t(isSearching ? 'assistant.searching' : 'assistant.generating')}
      </AppText>
      {isGenerating && (
        <Chip
          icon="stop"
          text={t('assistant.stop')}
          label={t('assistant.stopGenerating')}
          onPress={() => assistant.stopGeneration()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
