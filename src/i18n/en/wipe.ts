export const wipe = {
  action: 'Wipe all data',
  description: 'Erase everything Holdfast has stored',
  title: 'Wipe all data?',
  message:
    'Your guides, maps, questions, medical profile and settings will be erased from this phone. This cannot be undone.',
  confirm: 'Wipe everything',
  failed: 'The wipe did not finish. Try again.',
  inProgress: 'Wiping…',
  stick: {
    connected: 'Your stick will be erased and unpaired too.',
    outOfReach:
      'Your stick is out of reach, so it will keep showing your medical profile. To erase it yourself, tap its top bar, then Erase.',
    unknown:
      'If you have a stick, erase it yourself: tap its top bar, then Erase.',
    notErased: 'Your stick was not erased. Tap its top bar, then Erase.',
  },
  activeSos: {
    title: 'Your SOS is still active',
    message:
      'Wiping erases all your data and stops your SOS, and you can then no longer cancel it. People who received it may keep looking for you. If you are safe, tell them first.',
    sendSafe: 'Send “I’m safe” first',
    skip: 'Continue without sending',
  },
  pendingSafe: {
    title: 'Waiting for a nearby phone',
    message:
      'Nobody has received your “I’m safe” yet. If you wipe now, nobody will.',
    skip: 'Continue without waiting',
  },
};
