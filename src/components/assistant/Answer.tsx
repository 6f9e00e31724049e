import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import type { AnswerDetails, ChatMessage, Citation } from '../../models/chat';
import type { GuideReference } from '../../models/guide';
import { parseSectionBody } from '../../models/sectionBody';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../stores/appStore';
import { showToastOnFailure } from '../../stores/toastStore';
import { SPACING } from '../../theme';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { ReadAloudButton } from '../guides/ReadAloudButton';
import { BodyBlocks } from '../guides/SectionBody';
import { ChipGroup } from './ChipGroup';
import { CitationChip } from './CitationChip';
import { getSpokenText } from './getSpokenText';
import { GuideChips } from './GuideChips';
import { MedicalLine } from './MedicalLine';
import { ModelSummary } from './ModelSummary';

/** The opening paragraph is set smaller, to keep the first step in view. */
function QuotedSteps({ markdown }: { markdown: string }) {
  const navigation = useAppNavigation();
  const blocks = useMemo(() => parseSectionBody(markdown), [markdown]);
  const introCount =
    blocks.length > 1 && blocks[0]?.kind === 'paragraph' ? 1 : 0;
  const openLink = (link: GuideReference) =>
    navigation.navigate('GuideDetail', link);
  return (
    <>
      {introCount > 0 && (
        <BodyBlocks
          blocks={blocks.slice(0, introCount)}
          variant="secondary"
          onOpenLink={openLink}
        />
      )}
      <BodyBlocks blocks={blocks.slice(introCount)} onOpenLink={openLink} />
    </>
  );
}

interface AnswerProps {
  reply: ChatMessage;
  citation: Citation;
  details: AnswerDetails;
}

export function Answer({ reply, citation, details }: AnswerProps) {
  const { assistant } = useServices();
  return (
    <>
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText variant="section" role="heading">
            {citation.guideTitle}
          </AppText>
          <AppText variant="secondary" color="mutedText">
            {citation.heading}
          </AppText>
        </View>
        <ReadAloudButton
          text={getSpokenText(reply)}
          subject={citation.guideTitle}
        />
      </View>
      <ChipGroup>
        {details.otherAgeGroups.map(ageGroup => (
          <Chip
            key={ageGroup}
            icon="swap-horiz"
            text={t(`assistant.ageChips.${ageGroup}`)}
            label={t(`assistant.ageGroups.${ageGroup}`)}
            onPress={() =>
              showToastOnFailure(
                assistant.askForAgeGroup(details.resolvedQuestion, ageGroup),
              )
            }
          />
        ))}
      </ChipGroup>
      {details.isMedical && <MedicalLine />}
      <QuotedSteps markdown={reply.text} />
      <CitationChip citation={citation} />
      {details.summary.length > 0 && (
        <ModelSummary reply={reply} summary={details.summary} />
      )}
      <GuideChips
        title={t('assistant.runnerUps')}
        guides={details.runnerUpGuides}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
