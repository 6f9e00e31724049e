import { DEFAULT_POSITION } from '../../standIns/simulatedPhone';
import { NumberField, Panel, Select, Toggle } from '../controls';
import { useSelectedPhone } from '../useSelectedPhone';

const PRESET_POSITIONS = {
  'Baltimore, US': DEFAULT_POSITION,
  'Ottawa, Canada': { lat: 45.4215, lon: -75.6972 },
  'Dublin, Ireland': { lat: 53.3498, lon: -6.2603 },
  'Vienna, Austria': { lat: 48.2082, lon: 16.3738 },
  'Wellington, New Zealand': { lat: -41.2866, lon: 174.7756 },
  'Tokyo, Japan': { lat: 35.6762, lon: 139.6503 },
};

export function LocationPanel() {
  const { state, setState } = useSelectedPhone();
  return (
    <Panel title="Location">
      <Select
        label="City"
        value={state.position}
        options={PRESET_POSITIONS}
        onChange={position => setState({ position })}
      />
      <NumberField
        label="Latitude"
        value={state.position.lat}
        onChange={lat => setState({ position: { ...state.position, lat } })}
      />
      <NumberField
        label="Longitude"
        value={state.position.lon}
        onChange={lon => setState({ position: { ...state.position, lon } })}
      />
      <Toggle
        label="GPS signal"
        value={state.hasGpsSignal}
        onChange={hasGpsSignal => setState({ hasGpsSignal })}
      />
    </Panel>
  );
}
