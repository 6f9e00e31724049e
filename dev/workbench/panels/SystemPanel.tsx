import { Panel, Select, Toggle } from '../controls';
import { useSelectedPhone } from '../useSelectedPhone';
import { restartApp, setAppRunning } from '../workbenchStore';

export function SystemPanel() {
  const { phoneId, state, setState } = useSelectedPhone();
  return (
    <Panel title="System">
      <Toggle
        label="App in foreground"
        value={state.isForeground}
        onChange={isForeground => setState({ isForeground })}
      />
      <Toggle
        label="Keystore locked"
        value={state.isKeystoreLocked}
        onChange={isKeystoreLocked => setState({ isKeystoreLocked })}
      />
      <Toggle
        label="Offline voice installed"
        value={state.hasOfflineVoice}
        onChange={hasOfflineVoice => setState({ hasOfflineVoice })}
      />
      <Toggle
        label="Crash the Home screen"
        value={state.isHomeCrashing}
        onChange={isHomeCrashing => setState({ isHomeCrashing })}
      />
      <Select
        label="Free space"
        value={state.freeBytes}
        options={{ '20 GB': 20e9, '400 MB': 400e6, None: 0 }}
        onChange={freeBytes => setState({ freeBytes })}
      />
      <Select<number>
        label="Text size"
        value={state.fontScale}
        options={{ '100%': 1, '130%': 1.3, '200%': 2 }}
        onChange={fontScale => {
          setState({ fontScale });
          restartApp(phoneId);
        }}
      />
      <div className="buttons">
        <button onClick={() => restartApp(phoneId)}>Restart app</button>
        <button onClick={() => setAppRunning(phoneId, false)}>Close app</button>
        <button
          onClick={() =>
            setState({ uncaughtErrorCount: state.uncaughtErrorCount + 1 })
          }
        >
          Test crash
        </button>
      </div>
    </Panel>
  );
}
