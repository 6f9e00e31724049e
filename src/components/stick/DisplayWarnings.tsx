import { t } from '../../i18n';
import {
  findUndrawableText,
  formatStickPages,
} from '../../i18n/formatStickPages';
import {
  PROFILE_TEXT_FIELDS,
  type Profile,
  type ProfileField,
} from '../../models/profile';
import { Notice } from '../common/Notice';

function UndrawableNotice({
  field,
  text,
}: {
  field: ProfileField;
  text: string;
}) {
  const undrawableRuns = findUndrawableText(text);
  if (undrawableRuns.length === 0) {
    return null;
  }
  return (
    <Notice
      tone={field === 'allergies' ? 'danger' : 'warning'}
      icon="translate"
      title={t('stick.preview.undrawableTitle', {
        field: t(`profile.fields.${field}`),
      })}
      message={t('stick.preview.undrawable', {
        text: undrawableRuns.join(' '),
      })}
    />
  );
}

/** Says what the stick cannot draw, and when the allergies need more than its first page. */
export function DisplayWarnings({ profile }: { profile: Profile }) {
  const hasLaterAllergies = formatStickPages(profile)
    .slice(1)
    .some(page => page.highlightEnd > 0);
  return (
    <>
      {hasLaterAllergies && (
        <Notice icon="warning" message={t('stick.preview.allergiesContinue')} />
      )}
      {PROFILE_TEXT_FIELDS.map(field => (
        <UndrawableNotice key={field} field={field} text={profile[field]} />
      ))}
    </>
  );
}
