import { Panel } from '../controls';
import { useSelectedPhone } from '../useSelectedPhone';

const VISIBLE_ENTRY_COUNT = 50;

export function ActivityPanel() {
  const entries = useSelectedPhone()
    .state.activity.slice(-VISIBLE_ENTRY_COUNT)
    .reverse();
  return (
    <Panel title="Activity">
      {entries.length === 0 && (
        <p className="hint">
          What the phone dials, opens, copies and requests appears here.
        </p>
      )}
      <ul className="log">
        {entries.map(({ sequence, kind, detail }) => (
          <li key={sequence}>
            <strong>{kind}</strong> {detail}
          </li>
        ))}
      </ul>
    </Panel>
  );
}
