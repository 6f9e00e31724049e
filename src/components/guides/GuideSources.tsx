import { useOpenWebLink } from '../../hooks/useOpenWebLink';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';
import type { Guide } from '../../models/guide';
import { useIsOnline } from '../../stores/networkStore';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

export function SourceRow({ authority, url }: Guide['otherSources'][number]) {
  const openWebLink = useOpenWebLink();
  const isOnline = useIsOnline();
  return (
    <ListRow
      title={authority}
      description={url}
      accessory={
        <Icon
          name={isOnline ? 'open-in-new' : 'content-copy'}
          size={20}
          color="primary"
        />
      }
      onPress={() => openWebLink(url)}
    />
  );
}

export function GuideSources({ guide }: { guide: Guide }) {
  const sources = [
    { authority: guide.authority, url: guide.sourceUrl },
    ...guide.otherSources,
  ];
  return (
    <>
      <ListGroup title={t('guides.source')}>
        {sources.map((source, index) => (
          <SourceRow key={index} {...source} />
        ))}
      </ListGroup>
      <AppText variant="secondary" color="mutedText">
        {t('guides.verifiedAt', { date: formatDate(guide.verifiedAt) })}
      </AppText>
      <AppText variant="caption" color="mutedText">
        {t('guides.disclaimer')}
      </AppText>
    </>
  );
}
