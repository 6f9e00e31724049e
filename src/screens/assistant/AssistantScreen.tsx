import { useRef } from 'react';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { QuestionInput } from '../../components/assistant/QuestionInput';
import { ReplyContent } from '../../components/assistant/ReplyContent';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { KeyboardSafeView } from '../../components/common/KeyboardSafeView';
import { Screen } from '../../components/common/Screen';
import { t } from '../../i18n';
import { useServices } from '../../stores/appStore';
import { useAssistantStore } from '../../stores/assistantStore';
import { showToastOnFailure } from '../../stores/toastStore';
import { createStyles, RADIUS, SPACING } from '../../theme';

export function AssistantScreen() {
  const styles = useStyles();
  const { assistant } = useServices();
  const messages = useAssistantStore(state => state.messages);
  const scrollViewRef = useRef<ScrollView>(null);
  const latestQuestion = messages.at(-2);
  // The first step matters most, so the view moves to the question, not to the answer's end.
  const scrollToQuestion = ({ nativeEvent }: LayoutChangeEvent) =>
    scrollViewRef.current?.scrollTo({
      y: nativeEvent.layout.y - SPACING.sm,
      animated: false,
    });
  return (
    <KeyboardSafeView>
      <Screen ref={scrollViewRef}>
        {messages.length === 0 && (
          <EmptyState
            icon="forum"
            title={t('assistant.emptyTitle')}
            message={t('assistant.emptyMessage')}
          />
        )}
        {messages.map(message =>
          message.role === 'user' ? (
            <View
              key={message.id}
              style={styles.question}
              onLayout={
                message === latestQuestion ? scrollToQuestion : undefined
              }
            >
              <AppText color="onPrimary">{message.text}</AppText>
            </View>
          ) : (
            <Card key={message.id}>
              <ReplyContent message={message} />
            </Card>
          ),
        )}
      </Screen>
      <QuestionInput
        onSubmit={question =>
          showToastOnFailure(assistant.askQuestion(question))
        }
      />
    </KeyboardSafeView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primary,
  },
}));
