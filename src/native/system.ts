import {
  CachesDirectoryPath,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import Clipboard from '@react-native-clipboard/clipboard';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { AppState, Linking, Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { getCountry, getLocales } from 'react-native-localize';
import type { System } from '../device/system';

export const system: System = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  getRegionCode: () => getCountry() || null,
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  openUrl: url => Linking.openURL(url),
  copyText: text => Clipboard.setString(text),
  async clearCaches() {
    const entries = await readDir(CachesDirectoryPath);
    await Promise.all(entries.map(entry => unlink(entry.path)));
  },
  triggerHaptic: strength =>
    trigger(strength === 'heavy' ? 'impactHeavy' : 'impactLight', {
      enableVibrateFallback: true,
      ignoreAndroidSystemSettings: true,
    }),
  setKeepAwake: isEnabled =>
    isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
  subscribeToForeground(listener) {
    // iOS reports 'inactive' under a permission prompt, while the app is still visible.
    const subscription = AppState.addEventListener('change', state =>
      listener(state !== 'background'),
    );
    listener(AppState.currentState !== 'background');
    return () => subscription.remove();
  },
};
