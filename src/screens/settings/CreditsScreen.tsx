import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { t } from '../../i18n';
import { useCredits } from '../../stores/aboutStore';

export function CreditsScreen() {
  const credits = useCredits();
  return (
    // It has no controls, so it takes focus itself to let a keyboard scroll it.
    <Screen tabIndex={0} role="region" aria-label={t('about.creditsTitle')}>
      <ListGroup>
        {credits.map(credit => (
          <ListRow key={credit.title} {...credit} />
        ))}
      </ListGroup>
    </Screen>
  );
}
