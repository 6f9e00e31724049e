export const profile = {
  title: 'Medical profile',
  rowDescription: 'Blood type, allergies, medications and a contact',
  heading: 'What a medic should know',
  privacy:
    'Stored encrypted on this phone and never sent with an SOS. A paired stick shows it to anyone who looks.',
  fields: {
    bloodType: 'Blood type',
    allergies: 'Allergies',
    medications: 'Medications',
    contactText: 'Emergency contact',
  },
  hints: {
    allergies: 'Most serious first. Write “None” if you have none.',
    medications: 'The name and dose of each one.',
    contactText: 'A name and a phone number.',
  },
  unknownBloodType: 'Not sure',
  positiveBloodType: '{{group}} positive',
  negativeBloodType: '{{group}} negative',
  tooLong_one: 'Remove {{count}} character. The limit is {{limit}}.',
  tooLong_other: 'Remove {{count}} characters. The limit is {{limit}}.',
  save: 'Save profile',
  saved: 'Medical profile saved.',
  card: {
    title: 'Medical card',
    homeDescription: 'Show this to a medic',
    source: 'Entered by this phone’s owner. Not checked by a clinician.',
    notRecorded: 'Not recorded',
    edit: 'Edit profile',
  },
};
