import { Panel, Select, Toggle } from '../controls';
import { useSelectedPhone } from '../useSelectedPhone';

export function NetworkPanel() {
  const { state, setState } = useSelectedPhone();
  return (
    <Panel title="Network">
      <Toggle
        label="Airplane mode"
        value={state.isAirplaneMode}
        onChange={isAirplaneMode => setState({ isAirplaneMode })}
      />
      <Select
        label="Speed"
        value={state.networkSpeed}
        options={{
          Fast: 'fast',
          'Slow (20 kB/s)': 'slow',
          'Requests hang': 'stalled',
        }}
        onChange={networkSpeed => setState({ networkSpeed })}
      />
    </Panel>
  );
}
