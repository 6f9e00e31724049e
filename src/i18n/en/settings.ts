export const settings = {
  appearance: 'Appearance',
  theme: { light: 'Light', dark: 'Dark', system: 'System' },
  permissions: 'Permissions',
  privacy: 'Privacy',
  analytics: 'Analytics',
  analyticsDescription: 'Send crash reports, and nothing else',
  wipe: 'Wipe all data',
  wipeDescription: 'Erase everything Holdfast has stored',
  wipeTitle: 'Wipe all data?',
  wipeMessage:
    'Your guides, maps, questions, medical profile and settings will be erased from this phone. This cannot be undone.',
  wipeConfirm: 'Wipe everything',
  wipeFailed: 'Your data could not be wiped. Try again.',
};
