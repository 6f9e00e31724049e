import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { useCredits } from '../../stores/aboutStore';

export function CreditsScreen() {
  const credits = useCredits();
  return (
    <Screen>
      <ListGroup>
        {credits.map(credit => (
          <ListRow key={credit.title} {...credit} />
        ))}
      </ListGroup>
    </Screen>
  );
}
