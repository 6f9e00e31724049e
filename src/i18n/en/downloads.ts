export const downloads = {
  pause: 'Pause',
  resume: 'Resume',
  downloading: 'Downloading {{percent}}%',
  waitingForNetwork: 'Waiting for signal at {{percent}}%',
  waitingForBattery: 'Paused for low battery at {{percent}}%',
  paused: 'Paused at {{percent}}%',
  lowSpace: 'This phone has less than 500 MB free. Downloads may not fit.',
  failure: {
    checksumMismatch: 'The download arrived damaged, so it was not used.',
    fileChanged: 'The file changed while it was downloading.',
    unavailable: 'The server does not have this file.',
    diskFull: 'There is not enough free space on this phone.',
    installFailed: 'The file could not be installed.',
  },
};
