export const storageUse = {
  title: 'Storage use',
  description: 'What takes up space',
  summary: 'saved by Holdfast · {{size}} free on this phone',
  unreadable: 'Storage use could not be measured.',
  footnote:
    'Sizes are approximate. Your data is encrypted and is left out of your phone’s backups.',
  kinds: {
    guides: 'Guides',
    maps: 'Maps and places',
    models: 'Language models',
    chat: 'Questions and answers',
    alerts: 'Alerts',
    other: 'Settings and other data',
  },
};
