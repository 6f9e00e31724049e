import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatus,
} from '../../../src/models/permission';
import { Panel, Select } from '../controls';
import { useSelectedPhone } from '../useSelectedPhone';

export function PermissionPanel() {
  const { state, setState } = useSelectedPhone();
  // On a phone the change happens in the system settings, with the app in the background.
  const changePermission = (name: PermissionName, status: PermissionStatus) => {
    setState({
      isForeground: false,
      permissions: { ...state.permissions, [name]: status },
    });
    setState({ isForeground: true });
  };
  return (
    <Panel title="Permissions" isCollapsed>
      {PERMISSION_NAMES.map(name => (
        <Select
          key={name}
          label={`Use of ${name}`}
          value={state.permissions[name]}
          options={{
            'Not asked': 'denied',
            Allowed: 'granted',
            Refused: 'blocked',
          }}
          onChange={status => changePermission(name, status)}
        />
      ))}
    </Panel>
  );
}
