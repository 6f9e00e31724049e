import type { System } from '../../src/device/system';
import { subscribeToValue } from '../../src/utils/subscribeToValue';
import { recordActivity, type SimulatedPhone } from './simulatedPhone';

export function createSystem(phone: SimulatedPhone): System {
  return {
    platform: 'android',
    getRegionCode: () => phone.getState().regionCode,
    getLanguageTags: () => phone.getState().languageTags,
    openUrl: async url =>
      recordActivity(phone, url.startsWith('tel:') ? 'Dialled' : 'Opened', url),
    copyText: text => recordActivity(phone, 'Copied', text),
    clearCaches: async () => {},
    triggerHaptic: () =>
      phone.setState(state => ({ hapticCount: state.hapticCount + 1 })),
    setKeepAwake: isKeepAwake => phone.setState({ isKeepAwake }),
    subscribeToForeground: listener =>
      subscribeToValue(phone, state => state.isForeground, listener),
  };
}
