import { t } from '../../i18n';
import type { ChatMessage } from '../../models/chat';
import { getPlainText } from '../../models/sectionBody';

/** A reply as plain text, for read-aloud and screen readers. */
export function getSpokenText({
  text,
  citations,
  details,
}: ChatMessage): string {
  const isMedical = details?.kind === 'answer' && details.isMedical;
  return [
    citations[0]?.guideTitle,
    isMedical && t('assistant.medicalLine'),
    citations[0]?.heading,
    getPlainText(text),
  ]
    .filter(Boolean)
    .join('\n');
}
