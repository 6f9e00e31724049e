import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useLocationStore } from '../../stores/locationStore';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { DownloadNearbyButton } from './DownloadNearbyButton';

/** The quickest way to a first region: one tap when the position is known. */
export function SaveRegionPrompt() {
  const navigation = useAppNavigation();
  const fix = useLocationStore(state => state.fix);
  return (
    <>
      <AppText variant="secondary" color="mutedText">
        {t('resources.noneSaved')}
      </AppText>
      {fix ? (
        <DownloadNearbyButton position={fix} />
      ) : (
        <Button
          variant="secondary"
          icon="crop-free"
          label={t('regions.chooseArea')}
          onPress={() => navigation.navigate('RegionPicker')}
        />
      )}
    </>
  );
}
