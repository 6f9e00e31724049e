import { useRef } from 'react';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { t } from '../../i18n';
import type { ChatMessage } from '../../models/chat';
import { useServices } from '../../stores/appStore';
import { useAssistantStore } from '../../stores/assistantStore';
import { showToastOnFailure } from '../../stores/toastStore';
import { SPACING } from '../../theme';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { ModelOffer } from '../languageModels/ModelOffer';
import { MessageBubble } from './MessageBubble';

/** The first step matters most, so the view moves to a new question, not to its answer's end. */
export function MessageList({ messages }: { messages: ChatMessage[] }) {
  const { assistant } = useServices();
  const hasEarlierMessages = useAssistantStore(
    state => state.hasEarlierMessages,
  );
  const scrollViewRef = useRef<ScrollView>(null);
  const laidOutIds = useRef(new Set<string>());
  /** The message that was first before earlier ones were loaded. */
  const previousFirstId = useRef<string>(undefined);

  const scrollToNewQuestion = (
    { nativeEvent }: LayoutChangeEvent,
    id: string,
    nextQuestion?: ChatMessage,
  ) => {
    const isNewestOfPage =
      !nextQuestion || nextQuestion.id === previousFirstId.current;
    if (isNewestOfPage && !laidOutIds.current.has(id)) {
      scrollViewRef.current?.scrollTo({
        y: nativeEvent.layout.y - SPACING.sm,
        animated: false,
      });
    }
    laidOutIds.current.add(id);
  };
  const showEarlierMessages = () => {
    previousFirstId.current = messages[0]?.id;
    laidOutIds.current = new Set(messages.map(message => message.id));
    showToastOnFailure(
      assistant.loadEarlierMessages(),
      t('assistant.loadFailed'),
    );
  };
  return (
    <Screen ref={scrollViewRef}>
      {hasEarlierMessages && (
        <Button
          variant="plain"
          icon="history"
          label={t('assistant.showEarlier')}
          onPress={showEarlierMessages}
        />
      )}
      {messages.map((message, index) => (
        <View
          key={message.id}
          onLayout={
            message.role === 'user'
              ? event =>
                  scrollToNewQuestion(event, message.id, messages[index + 2])
              : undefined
          }
        >
          <MessageBubble message={message} />
        </View>
      ))}
      <ModelOffer />
    </Screen>
  );
}
