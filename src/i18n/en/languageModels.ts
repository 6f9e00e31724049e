export const languageModels = {
  title: 'Language models',
  introduction:
    'Models run on this phone and need no signal once downloaded. The assistant gives the guides’ steps with or without them. Download on Wi-Fi if you can.',
  notConfigured:
    'This version has no model to download. Answers are the guides’ own steps.',
  installedCount: '{{installedCount}} of {{totalCount}} on this phone',
  offerTitle: 'Get the offline model',
  offerDescription:
    'Optional, {{size}}. Improves answers, with no signal needed.',
  unfinishedTitle: 'Model download',
  facts: '{{name}} · {{size}}',
  download: 'Download',
  lowBattery:
    'Low battery mode is on, so answers use the guides’ steps without the language model.',
  loadFailedTitle: 'A model is turned off',
  loadFailedSummary: 'It did not start. The guides’ steps still work.',
  loadFailedMessage:
    'This model did not start, or the app closed while it was starting. The phone may not have enough memory for it.',
  turnOn: 'Turn back on',
  deleteTitle: 'Delete this model?',
  deleteMessage:
    'This frees {{size}}. You will need a connection to download it again.',
  deleteConfirm: 'Delete model',
  roles: {
    embedder: {
      title: 'Better search',
      purpose:
        'Matches a question to a guide by its meaning as well as its words.',
    },
    instruct: {
      title: 'Short answers',
      purpose: 'Picks out the lines of the guides that answer your question.',
    },
  },
  state: {
    available: 'Not downloaded',
    failed: 'Failed',
    installed: 'Installed',
    loadFailed: 'Turned off',
  },
};
