export const assistant = {
  emptyTitle: 'What is happening?',
  emptyMessage:
    'Describe it in your own words. Answers come from the guides on this phone.',
  questionLabel: 'Your question',
  questionPlaceholder: 'Describe what is happening',
  send: 'Send',
  tooLong: 'That is too long. Use {{limit}} characters or fewer.',
  noPacks: 'Install a knowledge pack first',
  noGuidance: 'No guidance found in installed packs',
  relatedPacks: 'These packs may help:',
  medicalLine: 'Call emergency services if you can.',
  citation: '{{guide}} · {{section}}',
  openCitation: 'Source: {{guide}}, {{section}}',
};
