import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Icon } from '../../components/common/Icon';
import { useTintStyle } from '../../components/common/useTintStyle';
import { ProfileSheet } from '../../components/profile/ProfileSheet';
import { useDialNumber } from '../../hooks/useDialNumber';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { t } from '../../i18n';
import { formatBloodType } from '../../i18n/formatBloodType';
import { findContactNumbers, PROFILE_TEXT_FIELDS } from '../../models/profile';
import type { ScreenProps } from '../../navigation/types';
import { useProfile } from '../../stores/profileStore';
import { RADIUS, SPACING } from '../../theme';

const FIELD_ICONS = {
  allergies: 'warning',
  medications: 'medication',
  contactText: 'contact-phone',
} as const;

function CardField({
  field,
  text,
}: {
  field: keyof typeof FIELD_ICONS;
  text: string;
}) {
  const tone = field === 'allergies' && text ? 'danger' : 'neutral';
  return (
    <View style={[styles.field, useTintStyle(tone)]}>
      <View style={styles.label}>
        <Icon name={FIELD_ICONS[field]} size={20} tone={tone} />
        <AppText
          variant="label"
          role="heading"
          tone={tone}
          style={styles.labelText}
        >
          {t(`profile.fields.${field}`)}
        </AppText>
      </View>
      <AppText selectable variant={text ? 'heading' : 'step'}>
        {text || t('profile.card.notRecorded')}
      </AppText>
    </View>
  );
}

export function MedicalCardScreen({ navigation }: ScreenProps<'MedicalCard'>) {
  const profile = useProfile();
  const dialNumber = useDialNumber();
  useKeepAwake();
  return (
    <ProfileSheet
      header={
        <>
          <AppText variant="label" role="heading" color="white">
            {t('profile.fields.bloodType')}
          </AppText>
          <AppText variant="title" color="white">
            {profile.bloodType
              ? formatBloodType(profile.bloodType)
              : t('profile.card.notRecorded')}
          </AppText>
        </>
      }
    >
      {PROFILE_TEXT_FIELDS.map(field => (
        <CardField key={field} field={field} text={profile[field]} />
      ))}
      {findContactNumbers(profile).map(({ text, dialString }) => (
        <Button
          key={dialString}
          icon="call"
          label={t('common.callNumber', { number: text })}
          onPress={() => dialNumber(dialString)}
        />
      ))}
      <AppText variant="secondary" color="mutedText" align="center">
        {t('profile.card.source')}
      </AppText>
      <Button
        variant="plain"
        label={t('profile.card.edit')}
        onPress={() => navigation.navigate('MedicalProfile')}
      />
    </ProfileSheet>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADIUS.card },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  labelText: { flex: 1 },
});
