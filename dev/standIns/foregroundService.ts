import type { ForegroundService } from '../../src/device/foregroundService';
import type { SimulatedPhone } from './simulatedPhone';

export function createForegroundService(
  phone: SimulatedPhone,
): ForegroundService {
  return {
    startService: async options =>
      phone.setState({ foregroundService: options }),
    stopService: async () => phone.setState({ foregroundService: null }),
  };
}
