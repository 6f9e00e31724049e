import type { Keystore } from '../../src/device/keystore';
import type { SimulatedPhone } from './simulatedPhone';

export function createKeystore(phone: SimulatedPhone): Keystore {
  const readSecrets = () => {
    const { isKeystoreLocked, secrets } = phone.getState();
    if (isKeystoreLocked) {
      throw new Error('Keystore is locked');
    }
    return secrets;
  };
  return {
    readSecret: async name => readSecrets()[name] ?? null,
    writeSecret: async (name, value) =>
      phone.setState({ secrets: { ...readSecrets(), [name]: value } }),
    deleteAllSecrets: async () => phone.setState({ secrets: {} }),
  };
}
