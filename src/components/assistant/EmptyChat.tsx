import { t } from '../../i18n';
import { EmptyState } from '../common/EmptyState';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { ModelOffer } from '../languageModels/ModelOffer';

const EXAMPLES = [
  { key: 'collapse', icon: 'monitor-heart', tone: 'danger' },
  { key: 'choking', icon: 'child-care', tone: 'danger' },
  { key: 'burn', icon: 'local-fire-department', tone: 'warning' },
  { key: 'water', icon: 'water-drop', tone: 'info' },
] as const;

export function EmptyChat({ onAsk }: { onAsk(question: string): void }) {
  return (
    <Screen>
      <EmptyState
        icon="forum"
        title={t('assistant.emptyTitle')}
        message={t('assistant.emptyMessage')}
      />
      <ListGroup title={t('assistant.examplesTitle')}>
        {EXAMPLES.map(({ key, icon, tone }) => {
          const question = t(`assistant.examples.${key}`);
          return (
            <ListRow
              key={key}
              icon={icon}
              tone={tone}
              title={question}
              onPress={() => onAsk(question)}
            />
          );
        })}
      </ListGroup>
      <ModelOffer />
    </Screen>
  );
}
