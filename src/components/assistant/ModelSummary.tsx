import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import type { ChatMessage, SummarySentence } from '../../models/chat';
import { joinQuantities } from '../../models/sectionBody';
import { RADIUS, SPACING } from '../../theme';
import { AppText } from '../common/AppText';
import { useTintStyle } from '../common/useTintStyle';
import { CitationChip } from './CitationChip';

export function ModelSummary({
  reply,
  summary,
}: {
  reply: ChatMessage;
  summary: SummarySentence[];
}) {
  return (
    <View style={[styles.summary, useTintStyle('info')]}>
      <AppText variant="badge" tone="info" role="heading">
        {t('assistant.summaryTitle')}
      </AppText>
      {summary.map(({ text, audience, citationIndex }, index) => {
        const citation = reply.citations[citationIndex];
        const isFirstOfSource =
          summary[index - 1]?.citationIndex !== citationIndex;
        const isLastOfSource =
          summary[index + 1]?.citationIndex !== citationIndex;
        return (
          <Fragment key={text}>
            {isFirstOfSource &&
              audience !== null &&
              !text.startsWith(audience) && (
                <AppText variant="secondary" tone="info">
                  {audience}
                </AppText>
              )}
            <AppText variant="cardTitle">{joinQuantities(text)}</AppText>
            {isLastOfSource && citation && (
              <CitationChip citation={citation} labelKey="openSummarySource" />
            )}
          </Fragment>
        );
      })}
      <AppText variant="caption" tone="info">
        {t('assistant.summaryNote')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
});
