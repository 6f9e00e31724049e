import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { FormExitGuard } from '../../components/common/FormExitGuard';
import { KeyboardSafeView } from '../../components/common/KeyboardSafeView';
import { Screen } from '../../components/common/Screen';
import { TextField } from '../../components/common/TextField';
import { t } from '../../i18n';
import { MAX_STICK_NAME_LENGTH, stickNameSchema } from '../../models/stick';
import { useServices } from '../../stores/appStore';
import { useStickState } from '../../stores/stickStore';
import { showToastOnFailure } from '../../stores/toastStore';

export function RenameStickScreen() {
  const services = useServices();
  const savedName = useStickState().stick?.name ?? '';
  const [name, setName] = useState(savedName);
  const [isSaved, setIsSaved] = useState(false);
  const isValid = stickNameSchema.safeParse(name).success;

  const saveName = async () => {
    if (isValid) {
      setIsSaved(await showToastOnFailure(services.stick.renameStick(name)));
    }
  };

  return (
    <KeyboardSafeView>
      <Screen>
        <TextField
          autoFocus
          enterKeyHint="done"
          label={t('stick.rename.name')}
          error={
            isValid
              ? undefined
              : t('stick.rename.invalid', { limit: MAX_STICK_NAME_LENGTH })
          }
          value={name}
          onChangeText={setName}
          onSubmitEditing={saveName}
        />
        <Button
          label={t('stick.rename.save')}
          disabled={!isValid}
          onPress={saveName}
        />
      </Screen>
      <FormExitGuard hasChanges={name !== savedName} isSaved={isSaved} />
    </KeyboardSafeView>
  );
}
