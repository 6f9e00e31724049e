import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ListRow } from '../common/ListRow';

export function ProfileRow() {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="medical-information"
      title={t('profile.title')}
      description={t('profile.rowDescription')}
      onPress={() => navigation.navigate('MedicalProfile')}
    />
  );
}
