import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { t } from '../../i18n';
import { useServices } from '../../stores/appStore';
import { useVoiceStore } from '../../stores/voiceStore';
import { SPACING } from '../../theme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { IconButton } from '../common/IconButton';
import { Notice } from '../common/Notice';
import { PermissionNotice } from '../common/PermissionNotice';

export function VoiceFailureNotice() {
  const failure = useVoiceStore(state => state.failure);
  const message =
    failure && failure !== 'permissionDenied'
      ? t(`assistant.voice.${failure}`)
      : null;
  useAnnouncement(
    failure === 'permissionDenied'
      ? t('permissions.microphone.notice')
      : message,
  );
  if (failure === 'permissionDenied') {
    return <PermissionNotice name="microphone" />;
  }
  return message ? <Notice icon="mic-off" message={message} /> : null;
}

/** Announces nothing, because the recognizer would transcribe the screen reader. */
export function ListeningControls() {
  const { voice } = useServices();
  const transcript = useVoiceStore(state => state.transcript);
  return (
    <>
      <View style={styles.transcript}>
        <Badge tone="danger" icon="mic" text={t('assistant.voice.listening')} />
        <AppText color={transcript ? 'text' : 'mutedText'} numberOfLines={4}>
          {transcript || t('assistant.voice.prompt')}
        </AppText>
      </View>
      <IconButton
        icon="close"
        label={t('assistant.voice.cancel')}
        onPress={() => voice.cancelListening()}
      />
      <IconButton
        variant="primary"
        icon="send"
        label={t('assistant.voice.finish')}
        disabled={!transcript}
        onPress={() => voice.finishListening()}
      />
    </>
  );
}

const styles = StyleSheet.create({ transcript: { flex: 1, gap: SPACING.xs } });
