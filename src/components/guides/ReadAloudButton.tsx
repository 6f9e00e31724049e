import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { t } from '../../i18n';
import { useCoreServices } from '../../stores/appStore';
import { showToastOnFailure } from '../../stores/toastStore';
import { IconButton } from '../common/IconButton';

interface ReadAloudButtonProps {
  /** Plain text; `getPlainText` converts a section body. */
  text: string;
  /** Spoken after the label, to tell repeated buttons apart. */
  subject?: string;
  /** Stays on after `text` ends, and reads each new `text`. */
  isContinuous?: boolean;
}

/** Playback stops when the screen loses focus. */
export function ReadAloudButton({
  text,
  subject,
  isContinuous = false,
}: ReadAloudButtonProps) {
  const { readAloud } = useCoreServices();
  const [isOn, setIsOn] = useState(false);
  useFocusEffect(
    useCallback(() => {
      if (!isOn) {
        return undefined;
      }
      const { completion, stopPlayback } = readAloud.startPlayback(text);
      showToastOnFailure(completion, t('readAloud.failed')).then(
        hasSucceeded => {
          if (!hasSucceeded || !isContinuous) {
            setIsOn(false);
          }
        },
      );
      return stopPlayback;
    }, [readAloud, isOn, isContinuous, text]),
  );

  const action = t(isOn ? 'readAloud.stop' : 'readAloud.start');
  return (
    <IconButton
      icon={isOn ? 'volume-off' : 'volume-up'}
      variant={isOn ? 'primary' : 'surface'}
      label={subject ? t('common.actionOn', { action, subject }) : action}
      onPress={() => setIsOn(!isOn)}
    />
  );
}
