import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { KeyboardSafeView } from '../../components/common/KeyboardSafeView';
import { Screen } from '../../components/common/Screen';
import { TextField } from '../../components/common/TextField';
import { MapCanvas } from '../../components/map/MapCanvas';
import { SelectionBox } from '../../components/map/SelectionBox';
import { useAddRegion } from '../../components/map/useAddRegion';
import { useMapCamera } from '../../components/map/useMapCamera';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { t } from '../../i18n';
import { formatDistance } from '../../i18n/formatGeography';
import { getDistanceMeters, type BoundingBox } from '../../models/geometry';
import {
  getBoundsCenter,
  MAX_REGION_NAME_LENGTH,
} from '../../models/mapRegion';
import type { UnitSystem } from '../../models/settings';
import { getRectangleBounds } from '../../models/viewport';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../stores/appStore';
import { useLocationStore } from '../../stores/locationStore';
import { useRegionStore } from '../../stores/mapStore';
import { useIsOnline } from '../../stores/networkStore';
import { useSetting } from '../../stores/settingsStore';
import { createStyles } from '../../theme';

const INITIAL_ZOOM = 12;
const MIN_ZOOM = 2;
const INITIAL_RECTANGLE = { left: -85, top: -100, right: 85, bottom: 100 };

function formatDimensions(bbox: BoundingBox, units: UnitSystem): string {
  const [west, south, east, north] = bbox;
  const { lat, lon } = getBoundsCenter(bbox);
  return t('regions.dimensions', {
    width: formatDistance(
      getDistanceMeters({ lat, lon: west }, { lat, lon: east }),
      units,
    ),
    height: formatDistance(
      getDistanceMeters({ lat: south, lon }, { lat: north, lon }),
      units,
    ),
  });
}

function usePickerHint(): string {
  const isOnline = useIsOnline();
  const hasTileSource = useRegionStore(
    state => state.pauseReason !== 'noTileSource',
  );
  if (!hasTileSource) {
    return t('map.noTileSource');
  }
  return t(isOnline ? 'regions.pickerHint' : 'regions.pickerOffline');
}

export function RegionPickerScreen({
  navigation,
  route,
}: ScreenProps<'RegionPicker'>) {
  const styles = useStyles();
  const { regions } = useServices();
  const units = useSetting('units');
  const fix = useLocationStore(state => state.fix);
  const isLargeText = useIsLargeText();
  const hint = usePickerHint();
  const mapCamera = useMapCamera({
    center: route.params?.center,
    zoom: INITIAL_ZOOM,
    minZoom: MIN_ZOOM,
  });
  const { viewport } = mapCamera;
  const [rectangle, setRectangle] = useState(INITIAL_RECTANGLE);
  const [name, setName] = useState('');
  const bbox = viewport && getRectangleBounds(viewport, rectangle);
  const { estimateText, refusalMessage, isDisabled, submitRegion } =
    useAddRegion(
      bbox,
      selectedBbox => regions.addRegion(name, selectedBbox),
      () => navigation.popTo('OfflineRegions'),
    );

  return (
    <KeyboardSafeView>
      <MapCanvas
        mapCamera={mapCamera}
        tileSourceName="preview"
        userPosition={fix}
      >
        {viewport && (
          <SelectionBox
            initialRectangle={INITIAL_RECTANGLE}
            size={viewport}
            onChange={setRectangle}
          />
        )}
      </MapCanvas>
      <Screen style={[styles.form, isLargeText && styles.largeTextForm]}>
        <View>
          <AppText variant="cardTitle">
            {bbox && formatDimensions(bbox, units)}
          </AppText>
          <AppText
            variant="secondary"
            color="mutedText"
            tone={refusalMessage ? 'danger' : undefined}
          >
            {refusalMessage ?? hint}
          </AppText>
        </View>
        <TextField
          label={t('regions.name')}
          placeholder={t('regions.defaultName')}
          value={name}
          maxLength={MAX_REGION_NAME_LENGTH}
          enterKeyHint="done"
          onChangeText={setName}
        />
        <Button
          icon="download"
          label={t('regions.download')}
          detail={estimateText}
          disabled={isDisabled}
          onPress={submitRegion}
        />
      </Screen>
    </KeyboardSafeView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  form: {
    flexGrow: 0,
    maxHeight: '65%',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  // Leaves the map enough height for the selection box.
  largeTextForm: { maxHeight: '50%' },
}));
