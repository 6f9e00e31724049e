import { Panel, Toggle } from '../controls';
import { useSelectedPhone } from '../useSelectedPhone';

export function VoicePanel() {
  const { state, setState } = useSelectedPhone();
  return (
    <Panel title="Voice" isCollapsed>
      <Toggle
        label="On-device recognition"
        value={state.hasOfflineRecognition}
        onChange={hasOfflineRecognition => setState({ hasOfflineRecognition })}
      />
      <label className="control">
        Spoken words
        <input
          value={state.spokenText}
          onChange={event => setState({ spokenText: event.target.value })}
        />
      </label>
    </Panel>
  );
}
