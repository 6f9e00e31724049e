export const settings = {
  emergency: 'In an emergency',
  appearance: 'Appearance',
  theme: { light: 'Light', dark: 'Dark', system: 'System' },
  themeOverridden: 'The screen stays dark while low battery mode is on.',
  unitsAndRegion: 'Units and region',
  unitsTitle: 'Units',
  units: { metric: 'Kilometres', imperial: 'Miles' },
  permissions: 'Permissions',
  privacy: 'Privacy and data',
  analytics: 'Analytics',
  analyticsDescription: 'Send crash reports, and nothing else',
  lowBattery: {
    title: 'Low battery mode',
    description: 'Saves power. Your SOS is never slowed.',
    effects:
      'The screen is dark, answers skip the language model, map and model downloads wait, and Holdfast looks for other phones less often.',
  },
};
