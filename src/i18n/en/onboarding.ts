export const onboarding = {
  tagline: 'Help that works with no signal.',
  offline:
    'Guides, maps and SOS run on your phone. Download what you need while you have a connection.',
  privacy: 'No account. Your data is encrypted and stays on this phone.',
  start: 'Get started',
  skip: 'Not now',
  finish: 'Finish',
  progress: 'Step {{step}} of {{total}}',
  location: {
    title: 'Find help near you',
    reason:
      'Your location finds nearby help and local alerts, and goes out with an SOS that you send.',
    allow: 'Allow location',
  },
  bluetooth: {
    title: 'SOS without a signal',
    reason:
      'Bluetooth passes an SOS between phones that have Holdfast, yours included.',
    allow: 'Allow Bluetooth',
  },
  notifications: {
    title: 'Hear about danger',
    reason:
      'Holdfast tells you about severe alerts and when someone nearby sends an SOS.',
    allow: 'Allow notifications',
  },
  analytics: {
    title: 'Help fix crashes',
    reason:
      'Crash reports stay off unless you turn them on. You can change this in Settings.',
  },
};
