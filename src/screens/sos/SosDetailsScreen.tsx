import { useState } from 'react';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { FormExitGuard } from '../../components/common/FormExitGuard';
import { KeyboardSafeView } from '../../components/common/KeyboardSafeView';
import { Notice } from '../../components/common/Notice';
import { RadioChips } from '../../components/common/RadioChips';
import { Screen } from '../../components/common/Screen';
import { TextField } from '../../components/common/TextField';
import { SOS_TYPE_ICONS } from '../../components/sos/sosAppearance';
import { t } from '../../i18n';
import {
  getNoteLength,
  isOutgoingSosActive,
  MAX_NOTE_LENGTH,
  normalizeNote,
  SOS_TYPES,
} from '../../models/sos';
import { useCoreServices } from '../../stores/appStore';
import { useSosStore } from '../../stores/sosStore';

export function SosDetailsScreen() {
  const { sos } = useCoreServices();
  const savedDetails = useSosStore(state => state.details);
  const isSosActive = useSosStore(state => isOutgoingSosActive(state.outgoing));
  const [type, setType] = useState(savedDetails.type);
  const [note, setNote] = useState(savedDetails.note);
  const [isSaved, setIsSaved] = useState(false);
  const hasChanges =
    type !== savedDetails.type || normalizeNote(note) !== savedDetails.note;
  const noteLength = getNoteLength(note);
  const excessLength = noteLength - MAX_NOTE_LENGTH;

  const saveDetails = () => {
    sos.setDetails({ type, note });
    setIsSaved(true);
  };

  return (
    <KeyboardSafeView>
      <Screen>
        <AppText variant="section" role="heading">
          {t('sos.details.type')}
        </AppText>
        <RadioChips
          label={t('sos.details.type')}
          options={SOS_TYPES.map(option => ({
            value: option,
            icon: SOS_TYPE_ICONS[option],
            text: t(`sos.types.${option}`),
          }))}
          selectedValue={type}
          onSelect={setType}
        />
        <TextField
          multiline
          submitBehavior="blurAndSubmit"
          enterKeyHint="done"
          label={t('sos.details.note')}
          placeholder={t('sos.details.notePlaceholder')}
          hint={t('sos.details.noteLength', {
            length: noteLength,
            limit: MAX_NOTE_LENGTH,
          })}
          error={
            excessLength > 0
              ? t('sos.details.noteTooLong', {
                  count: excessLength,
                  limit: MAX_NOTE_LENGTH,
                })
              : undefined
          }
          value={note}
          onChangeText={setNote}
        />
        <Button
          label={t(isSosActive ? 'sos.details.update' : 'sos.details.save')}
          disabled={excessLength > 0}
          onPress={saveDetails}
        />
        <Notice
          tone="neutral"
          icon="visibility"
          message={t('sos.details.privacy')}
        />
      </Screen>
      <FormExitGuard hasChanges={hasChanges} isSaved={isSaved} />
    </KeyboardSafeView>
  );
}
