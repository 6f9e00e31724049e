export const storage = {
  failedTitle: 'Your saved data did not open',
  damagedTitle: 'Some saved data could not be read',
  damagedSummary:
    'Some saved data could not be read. Things may be missing here.',
  failure: {
    keystoreUnavailable:
      'It is still locked. Unlock your phone and try again. Nothing was deleted.',
    keyMissing:
      'This phone can no longer unlock it. Try again, or wipe all data in Settings to start afresh.',
    databaseUnreadable:
      'The data could not be read and may be damaged. Try again, or wipe all data in Settings to start afresh.',
    databaseDamaged:
      'Guides, maps or alerts may be missing. SOS and the emergency cards still work. If restarting Holdfast does not help, wait until you are online, then wipe all data in Settings and download again.',
    databaseTooNew:
      'It was saved by a newer Holdfast. Update the app. Nothing was deleted.',
    diskFull:
      'The phone is out of space. Free some and try again. Nothing was deleted.',
  },
};
