import { clearService, getItem, setItem } from 'react-native-sensitive-info';
import type { Keystore } from '../device/keystore';

// The default access control prompts for biometrics, which a background SOS cannot answer.
const OPTIONS = { service: 'app.holdfast', accessControl: 'none' } as const;

export const keystore: Keystore = {
  async readSecret(name) {
    const item = await getItem(name, OPTIONS);
    return item?.value ?? null;
  },
  async writeSecret(name, value) {
    await setItem(name, value, OPTIONS);
  },
  deleteAllSecrets: () => clearService(OPTIONS),
};
