import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useStickState } from '../../stores/stickStore';
import { ListRow } from '../common/ListRow';

export function StickRow() {
  const navigation = useAppNavigation();
  const { stick, connection } = useStickState();
  return (
    <ListRow
      icon="watch"
      title={t('stick.title')}
      description={
        stick ? t(`stick.connection.${connection}`) : t('stick.rowDescription')
      }
      onPress={() => navigation.navigate('Stick')}
    />
  );
}
