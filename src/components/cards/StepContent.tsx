import { t } from '../../i18n';
import { findCard, type CardStep } from '../../models/card';
import type { GuideReference } from '../../models/guide';
import { splitLeadSentence } from '../../models/sectionBody';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useCards } from '../../stores/cardStore';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmergencyCallButton } from '../common/EmergencyCallButton';
import { BodyBlocks, StyledSpans } from '../guides/SectionBody';
import { Schematic } from './Schematic';

export function StepContent({ step }: { step: CardStep }) {
  const navigation = useAppNavigation();
  const cards = useCards();
  const { leadSpans, detailSpans } = splitLeadSentence(step.spans);
  const openLink = (link: GuideReference) => {
    const card = findCard(cards, link);
    if (card) {
      navigation.push('Card', { cardId: card.id });
    } else {
      navigation.push('GuideDetail', link);
    }
  };
  return (
    <>
      {step.openingBlocks.length > 0 && (
        <Card stripe="warning">
          <BodyBlocks
            blocks={step.openingBlocks}
            variant="body"
            onOpenLink={openLink}
          />
        </Card>
      )}
      <StyledSpans spans={leadSpans} variant="lead" onOpenLink={openLink} />
      {detailSpans.length > 0 && (
        <StyledSpans spans={detailSpans} onOpenLink={openLink} />
      )}
      {step.schematic && <Schematic name={step.schematic} />}
      {step.hasCallButton && <EmergencyCallButton />}
      {step.followUpIds.map(cardId => (
        <Button
          key={cardId}
          variant="secondary"
          label={t('cards.openFollowUp', {
            title: t(`cards.titles.${cardId}`),
          })}
          onPress={() => navigation.push('Card', { cardId })}
        />
      ))}
      {step.closingBlocks.length > 0 && (
        <Card stripe="info">
          <BodyBlocks blocks={step.closingBlocks} onOpenLink={openLink} />
        </Card>
      )}
    </>
  );
}
