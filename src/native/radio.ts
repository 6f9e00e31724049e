import type { Radio } from '../device/radio';
import { bleCentral } from './bleCentral';
import { createBlePeripheral } from './blePeripheral';
import NativeBlePeripheral from './specs/NativeBlePeripheral';

export const radio: Radio = {
  ...bleCentral,
  ...createBlePeripheral(NativeBlePeripheral),
};
