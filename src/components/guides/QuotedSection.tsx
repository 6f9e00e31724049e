import { t } from '../../i18n';
import type { Citation } from '../../models/chat';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { ListGroup } from '../common/ListGroup';
import { Notice } from '../common/Notice';
import { SourceRow } from './GuideSources';
import { SectionBody } from './SectionBody';

/** The copy of a section that a chat answer stored. */
export function QuotedSection({
  citation,
  notice,
}: {
  citation: Citation;
  notice: string;
}) {
  return (
    <>
      <Notice icon="history" message={notice} />
      <Card stripe="warning">
        <Badge tone="warning" text={t('guides.quotedEarlier')} />
        <AppText variant="label" color="mutedText">
          {citation.guideTitle}
        </AppText>
        <AppText variant="section" role="heading">
          {citation.heading}
        </AppText>
        <SectionBody markdown={citation.body} />
      </Card>
      <ListGroup>
        <SourceRow authority={citation.authority} url={citation.sourceUrl} />
      </ListGroup>
    </>
  );
}
