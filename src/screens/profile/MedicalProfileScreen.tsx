import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { FormExitGuard } from '../../components/common/FormExitGuard';
import { KeyboardSafeView } from '../../components/common/KeyboardSafeView';
import { TextField } from '../../components/common/TextField';
import { BloodTypePicker } from '../../components/profile/BloodTypePicker';
import { ProfileSheet } from '../../components/profile/ProfileSheet';
import { DisplayWarnings } from '../../components/stick/DisplayWarnings';
import { t } from '../../i18n';
import {
  MAX_PROFILE_TEXT_LENGTH,
  normalizeProfileText,
  PROFILE_TEXT_FIELDS,
  profileSchema,
} from '../../models/profile';
import { useServices } from '../../stores/appStore';
import { useProfile } from '../../stores/profileStore';
import { useStickState } from '../../stores/stickStore';
import { showToast, showToastOnFailure } from '../../stores/toastStore';

function getLengthError(text: string): string | undefined {
  const count = normalizeProfileText(text).length - MAX_PROFILE_TEXT_LENGTH;
  return count > 0
    ? t('profile.tooLong', { count, limit: MAX_PROFILE_TEXT_LENGTH })
    : undefined;
}

export function MedicalProfileScreen() {
  const services = useServices();
  const savedProfile = useProfile();
  const { stick } = useStickState();
  const [draft, setDraft] = useState(savedProfile);
  const [isSaved, setIsSaved] = useState(false);
  const validProfile = profileSchema.safeParse(draft).data;

  const saveProfile = async () => {
    if (await showToastOnFailure(services.profile.saveProfile(draft))) {
      showToast(t('profile.saved'));
      setIsSaved(true);
    }
  };

  return (
    <KeyboardSafeView>
      <ProfileSheet
        header={
          <>
            <AppText variant="section" role="heading" color="white">
              {t('profile.heading')}
            </AppText>
            <AppText variant="secondary" color="white">
              {t('profile.privacy')}
            </AppText>
          </>
        }
      >
        <BloodTypePicker
          value={draft.bloodType}
          onChange={bloodType => setDraft({ ...draft, bloodType })}
        />
        {PROFILE_TEXT_FIELDS.map(field => (
          <TextField
            key={field}
            multiline
            // Autocorrection replaces drug names with other words.
            autoCorrect={false}
            label={t(`profile.fields.${field}`)}
            hint={t(`profile.hints.${field}`)}
            error={getLengthError(draft[field])}
            value={draft[field]}
            onChangeText={text => setDraft({ ...draft, [field]: text })}
          />
        ))}
        {stick && validProfile && <DisplayWarnings profile={validProfile} />}
        <Button
          label={t('profile.save')}
          disabled={!validProfile}
          onPress={saveProfile}
        />
      </ProfileSheet>
      <FormExitGuard
        hasChanges={!isEqual(validProfile, savedProfile)}
        isSaved={isSaved}
      />
    </KeyboardSafeView>
  );
}
