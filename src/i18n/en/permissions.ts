export const permissions = {
  turnOn: 'Turn on in Settings',
  on: 'On',
  off: 'Off',
  location: {
    name: 'Location',
    purpose: 'Nearby help, alerts and your SOS position',
    notice: 'Location is off, so Holdfast cannot tell where you are.',
  },
  backgroundLocation: {
    name: 'Location while locked',
    purpose: 'Your position in an SOS from the stick',
    notice:
      'Set Location to Always, so that an SOS from the stick can say where you are while this phone is locked.',
  },
  bluetooth: {
    name: 'Bluetooth',
    purpose: 'SOS between phones, and the stick',
    notice: 'Bluetooth is not allowed, so an SOS cannot be sent or received.',
  },
  notifications: {
    name: 'Notifications',
    purpose: 'Severe alerts and a nearby SOS',
    notice:
      'Notifications are off, so you will not be told of severe alerts or a nearby SOS.',
  },
  microphone: {
    name: 'Microphone',
    purpose: 'Asking by voice',
    notice: 'The microphone is off. You can still type your question.',
  },
};
