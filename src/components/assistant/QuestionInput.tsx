import { useState } from 'react';
import { Keyboard, TextInput, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { t } from '../../i18n';
import { MAX_QUESTION_LENGTH } from '../../models/chat';
import { useServices } from '../../stores/appStore';
import { useAskByVoice, useVoiceStore } from '../../stores/voiceStore';
import { createStyles, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { ReplyStatus } from './ReplyStatus';
import { ListeningControls, VoiceFailureNotice } from './VoiceControls';

export function QuestionInput({
  onSubmit,
}: {
  onSubmit(question: string): void;
}) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { voice } = useServices();
  const askByVoice = useAskByVoice();
  const isListening = useVoiceStore(state => state.isListening);
  const [text, setText] = useState('');
  const question = text.trim();
  const isTooLong = question.length > MAX_QUESTION_LENGTH;
  const canSubmit = question !== '' && !isTooLong;
  const error = isTooLong
    ? t('assistant.tooLong', { limit: MAX_QUESTION_LENGTH })
    : null;
  useAnnouncement(error);
  const submitQuestion = () => {
    if (canSubmit) {
      Keyboard.dismiss();
      setText('');
      onSubmit(question);
    }
  };
  const changeText = (value: string) => {
    voice.cancelListening();
    setText(value);
  };
  if (isListening) {
    return (
      <View style={[styles.bar, styles.row]}>
        <ListeningControls />
      </View>
    );
  }
  return (
    <View style={styles.bar}>
      <ReplyStatus />
      <VoiceFailureNotice />
      {error && (
        <AppText variant="secondary" tone="danger">
          {error}
        </AppText>
      )}
      <View style={styles.row}>
        <TextInput
          aria-label={t('assistant.questionLabel')}
          placeholder={t(
            isLargeText
              ? 'assistant.shortQuestionPlaceholder'
              : 'assistant.questionPlaceholder',
          )}
          placeholderTextColor={styles.placeholder.color}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={submitQuestion}
          enterKeyHint="send"
          style={styles.input}
        />
        <IconButton
          icon="mic"
          label={t('assistant.voice.start')}
          onPress={askByVoice}
        />
        <IconButton
          variant="primary"
          icon="send"
          label={t('assistant.send')}
          disabled={!canSubmit}
          onPress={submitQuestion}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.page,
    color: colors.text,
    fontSize: 16,
  },
  placeholder: { color: colors.mutedText },
}));
