import { useStore } from 'zustand';
import { Panel, Select } from '../controls';
import {
  bangle,
  rebootStick,
  setStickBattery,
  useWorkbenchStick,
} from '../stickStore';

const DISTANCES_METERS = {
  'With phone A': 0,
  '30 m from A': 30,
  'Out of range': 200,
};
const BATTERY_PERCENTS = { Charged: 86, Low: 12, Flat: 0 };

export function StickPanel() {
  const { isPresent, distanceMeters } = useWorkbenchStick();
  const { batteryPercent, buzzCount } = useStore(bangle);
  return (
    <Panel title="Stick">
      <div className="buttons">
        <button
          onClick={() => useWorkbenchStick.setState({ isPresent: !isPresent })}
        >
          {isPresent ? 'Remove stick' : 'Add stick'}
        </button>
        <button disabled={!isPresent} onClick={rebootStick}>
          Reboot stick
        </button>
      </div>
      {isPresent && (
        <>
          <Select
            label="Stick distance"
            value={distanceMeters}
            options={DISTANCES_METERS}
            onChange={meters =>
              useWorkbenchStick.setState({ distanceMeters: meters })
            }
          />
          <Select
            label="Stick battery"
            value={batteryPercent}
            options={BATTERY_PERCENTS}
            onChange={setStickBattery}
          />
          <p className="hint">
            A stand-in Bangle.js 2 that runs the built firmware. Vibrations:{' '}
            {buzzCount}
          </p>
        </>
      )}
    </Panel>
  );
}
