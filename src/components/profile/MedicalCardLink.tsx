import { t } from '../../i18n';
import { hasProfileContent } from '../../models/profile';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useProfile } from '../../stores/profileStore';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

/** Renders nothing until a profile exists. */
export function MedicalCardLink() {
  const navigation = useAppNavigation();
  if (!hasProfileContent(useProfile())) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon="medical-information"
        tone="danger"
        title={t('profile.card.title')}
        description={t('profile.card.homeDescription')}
        onPress={() => navigation.navigate('MedicalCard')}
      />
    </ListGroup>
  );
}
