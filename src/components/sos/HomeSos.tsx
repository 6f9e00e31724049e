import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { DEFAULT_SOS_DETAILS, isOutgoingSosActive } from '../../models/sos';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useSosStore } from '../../stores/sosStore';
import { SPACING } from '../../theme';
import { Button } from '../common/Button';
import { ActiveSosCard } from './ActiveSosCard';
import { SOS_TYPE_ICONS } from './sosAppearance';
import { SosHoldButton } from './SosHoldButton';

/** The hold button with the type and note that it will send, or the status of an active SOS. */
export function HomeSos() {
  const navigation = useAppNavigation();
  const { type, note } = useSosStore(state => state.details);
  const activeSos = useSosStore(({ outgoing }) =>
    isOutgoingSosActive(outgoing) ? outgoing : null,
  );
  const editDetails = () => navigation.navigate('SosDetails');
  if (activeSos) {
    return <ActiveSosCard sos={activeSos} />;
  }
  return (
    <View style={styles.container}>
      <SosHoldButton />
      {type === DEFAULT_SOS_DETAILS.type && !note ? (
        <Button
          variant="plain"
          icon="edit-note"
          label={t('sos.details.add')}
          onPress={editDetails}
        />
      ) : (
        <Button
          variant="plain"
          icon={SOS_TYPE_ICONS[type]}
          label={t(`sos.types.${type}`)}
          detail={note}
          subject={[note, t('sos.details.edit')].filter(Boolean).join(', ')}
          onPress={editDetails}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginVertical: -SPACING.md },
});
