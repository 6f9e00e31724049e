import { useStore } from 'zustand';
import { getDistanceMeters } from '../../../src/models/geometry';
import type { Coordinates } from '../../../src/models/location';
import { offsetPosition } from '../../standIns/offsetPosition';
import { RADIO_RANGE_METERS } from '../../standIns/RadioNode';
import { Panel, Select, Toggle } from '../controls';
import { useSelectedPhone } from '../useSelectedPhone';
import {
  addPhone,
  getPhone,
  PHONE_IDS,
  removeLastPhone,
  selectPhone,
  useWorkbenchStore,
} from '../workbenchStore';

const STEP_METERS = 20;
const STEPS = [
  { direction: 'west', arrow: '←', eastMeters: -STEP_METERS },
  { direction: 'north', arrow: '↑', northMeters: STEP_METERS },
  { direction: 'south', arrow: '↓', northMeters: -STEP_METERS },
  { direction: 'east', arrow: '→', eastMeters: STEP_METERS },
];
const HEADINGS = {
  North: 0,
  East: 90,
  South: 180,
  West: 270,
  'No compass': null,
};

function DistanceToPhone({
  origin,
  phoneId,
}: {
  origin: Coordinates;
  phoneId: string;
}) {
  const position = useStore(getPhone(phoneId), state => state.position);
  const meters = getDistanceMeters(origin, position);
  return (
    <p className="hint">
      {Math.round(meters)} m from {phoneId},{' '}
      {meters <= RADIO_RANGE_METERS ? 'in range' : 'out of range'}
    </p>
  );
}

function PhoneControls({ phoneId }: { phoneId: string }) {
  const { phoneIds, selectedPhoneId } = useWorkbenchStore();
  const phone = getPhone(phoneId);
  const { isBluetoothOn, position } = useStore(phone);
  return (
    <div
      role="group"
      aria-label={`Controls of ${phoneId}`}
      className="phone-controls"
    >
      <div className="control">
        <button
          aria-label={`Select ${phoneId}`}
          aria-pressed={phoneId === selectedPhoneId}
          onClick={() => selectPhone(phoneId)}
        >
          {phoneId}
        </button>
        <div className="buttons">
          {STEPS.map(({ direction, arrow, ...offset }) => (
            <button
              key={direction}
              aria-label={`Move ${STEP_METERS} m ${direction}`}
              onClick={() =>
                phone.setState({ position: offsetPosition(position, offset) })
              }
            >
              {arrow}
            </button>
          ))}
        </div>
        <Toggle
          label="Bluetooth"
          value={isBluetoothOn}
          onChange={isOn =>
            phone.setState({
              isBluetoothOn: isOn,
              isBluetoothPromptOpen: false,
            })
          }
        />
      </div>
      {phoneIds
        .filter(otherId => otherId !== phoneId)
        .map(otherId => (
          <DistanceToPhone key={otherId} origin={position} phoneId={otherId} />
        ))}
    </div>
  );
}

export function PhonesPanel() {
  const phoneIds = useWorkbenchStore(state => state.phoneIds);
  const { phoneId: selectedPhoneId, state, setState } = useSelectedPhone();
  return (
    <Panel title="Phones">
      <div className="buttons">
        <button
          disabled={phoneIds.length === PHONE_IDS.length}
          onClick={addPhone}
        >
          Add phone
        </button>
        <button disabled={phoneIds.length === 1} onClick={removeLastPhone}>
          Remove last phone
        </button>
      </div>
      {phoneIds.map(phoneId => (
        <PhoneControls key={phoneId} phoneId={phoneId} />
      ))}
      <p className="hint">
        Bluetooth reaches {RADIO_RANGE_METERS} m and an arrow moves{' '}
        {STEP_METERS} m. The controls below apply to phone {selectedPhoneId}.
      </p>
      <Select
        label="Facing"
        value={state.headingDegrees}
        options={HEADINGS}
        onChange={headingDegrees => setState({ headingDegrees })}
      />
      <p className="hint">
        Foreground service: {state.foregroundService?.title ?? 'stopped'}
      </p>
    </Panel>
  );
}
