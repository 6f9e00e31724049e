export const announcements = {
  online: 'You are back online.',
  offline: 'You are offline. SOS, saved guides and saved maps still work.',
  stickConnected: 'Stick connected.',
  download: {
    available: '{{name}} is not on this phone.',
    queued: '{{name}} is waiting to download.',
    downloading: '{{name}} is downloading.',
    waitingForNetwork: '{{name}} is waiting for signal.',
    waitingForBattery: '{{name}} is paused for low battery.',
    paused: '{{name}} is paused.',
    installed: '{{name}} is installed.',
    ready: 'The map of {{name}} is saved.',
    updateAvailable: '{{name}} has an update.',
    failed: '{{name}} has a problem and needs downloading again.',
    loadFailed: '{{name}} did not start and is turned off.',
  },
};
