import { useState } from 'react';
import {
  FAILING_PROVIDER_COOKIE,
  ISSUED_AT_COOKIE,
  readCookie,
} from '../../server/alerts/scenarioCookies';
import { Panel, Select, Toggle } from '../controls';
import { useSelectedPhone } from '../useSelectedPhone';

export function AlertPanel() {
  const { state, setState } = useSelectedPhone();
  const [cookies, setCookies] = useState(document.cookie);
  const runBackgroundFetch = () =>
    setState({ backgroundFetchCount: state.backgroundFetchCount + 1 });
  const updateScenario = (cookieName: string, value: string) => {
    document.cookie = `${cookieName}=${value}; path=/`;
    setCookies(document.cookie);
    runBackgroundFetch();
  };
  return (
    <Panel title="Alert feeds">
      <Toggle
        label="Severe alert issued"
        value={readCookie(cookies, ISSUED_AT_COOKIE) !== ''}
        onChange={isIssued =>
          updateScenario(ISSUED_AT_COOKIE, isIssued ? String(Date.now()) : '')
        }
      />
      <Select<string>
        label="Failing provider"
        value={readCookie(cookies, FAILING_PROVIDER_COOKIE)}
        options={{ None: '', National: 'national', Worldwide: 'worldwide' }}
        onChange={value => updateScenario(FAILING_PROVIDER_COOKIE, value)}
      />
      <div className="buttons">
        <button onClick={runBackgroundFetch}>Run background fetch</button>
      </div>
    </Panel>
  );
}
