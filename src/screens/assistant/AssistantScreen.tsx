import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { EmptyChat } from '../../components/assistant/EmptyChat';
import { getSpokenText } from '../../components/assistant/getSpokenText';
import { MessageList } from '../../components/assistant/MessageList';
import { QuestionInput } from '../../components/assistant/QuestionInput';
import { KeyboardSafeView } from '../../components/common/KeyboardSafeView';
import { LoadingState } from '../../components/common/LoadingState';
import { announceMessage } from '../../hooks/useAnnouncement';
import type { TabParams } from '../../navigation/types';
import { useServices } from '../../stores/appStore';
import { useAssistantStore } from '../../stores/assistantStore';
import { usePreloadSearch } from '../../stores/guideSearchStore';
import { showToastOnFailure } from '../../stores/toastStore';
import { useAskByVoice } from '../../stores/voiceStore';

type AssistantScreenProps = BottomTabScreenProps<TabParams, 'Assistant'>;

/** Starts listening when the route asks for it, and closes the microphone on leaving the screen. */
function useVoiceRoute({ route, navigation }: AssistantScreenProps): void {
  const { voice, system } = useServices();
  const askByVoice = useAskByVoice();
  const isForeground = useStore(system.store, state => state.isForeground);
  const shouldListen = route.params?.shouldListen;
  useEffect(() => {
    if (shouldListen && isForeground) {
      navigation.setParams({ shouldListen: false });
      askByVoice();
    }
  }, [shouldListen, isForeground, navigation, askByVoice]);
  useFocusEffect(useCallback(() => () => voice.cancelListening(), [voice]));
}

function useReplyAnnouncements(): void {
  const { assistant } = useServices();
  useEffect(
    () =>
      assistant.store.subscribe((state, previousState) => {
        const reply = state.messages.at(-1);
        if (
          reply &&
          state.isLoaded &&
          reply.id !== previousState.messages.at(-1)?.id
        ) {
          announceMessage(getSpokenText(reply));
        }
      }),
    [assistant],
  );
}

export function AssistantScreen(props: AssistantScreenProps) {
  const { assistant } = useServices();
  const isLoaded = useAssistantStore(state => state.isLoaded);
  const messages = useAssistantStore(state => state.messages);
  useVoiceRoute(props);
  useReplyAnnouncements();
  usePreloadSearch();
  const askQuestion = (question: string) =>
    showToastOnFailure(assistant.askQuestion(question));
  if (!isLoaded) {
    return <LoadingState />;
  }
  return (
    <KeyboardSafeView>
      {messages.length > 0 ? (
        <MessageList messages={messages} />
      ) : (
        <EmptyChat onAsk={askQuestion} />
      )}
      <QuestionInput onSubmit={askQuestion} />
    </KeyboardSafeView>
  );
}
