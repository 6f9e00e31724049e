export const stick = {
  title: 'Stick',
  rowDescription: 'A wearable SOS button and medical display',
  connection: {
    none: 'Not paired',
    connecting: 'Connecting',
    connected: 'Connected',
    disconnected: 'Disconnected',
    unrecognized: 'Pair again',
  },
  figure: {
    none: 'Add',
    connecting: '…',
    connected: 'On',
    disconnected: 'Off',
    unrecognized: 'Off',
  },
  batteryLevel: 'Battery {{percent}}%',
  problems: {
    disconnected: {
      title: 'Stick disconnected',
      banner: 'Its SOS button waits until it reconnects.',
      message:
        'Bring it close and check that it is charged. Holdfast keeps trying, and a press of the SOS button waits on the stick until then.',
    },
    bluetoothOff: {
      title: 'Stick disconnected',
      banner: 'Its SOS button needs Bluetooth.',
      message:
        'Its SOS button cannot reach this phone without Bluetooth. A press waits on the stick until then.',
    },
    unrecognized: {
      title: 'Stick no longer paired',
      banner: 'Its SOS button will not work. Pair it again.',
      message:
        'It was erased or paired with another phone, so its SOS button will not reach this one. Unpair it here, then pair it again.',
    },
  },
  intro: {
    title: 'Pair a stick',
    message: 'The stick is an optional Bangle.js 2 watch that runs Holdfast.',
    features: 'What it adds',
    sos: {
      title: 'SOS from your wrist',
      description: 'One press, even with the phone locked',
    },
    display: {
      title: 'Your medical profile',
      description: 'Still shown when the phone is dead',
    },
    ask: {
      title: 'Ask by voice',
      description: 'A tap opens the assistant, listening',
    },
  },
  scan: {
    title: 'Sticks nearby',
    searching: 'Looking for sticks',
    advice: 'Keep it switched on and next to this phone',
    pair: 'Pair',
    signal: '{{strength}} signal',
  },
  pairing: {
    title: 'Confirm on the stick',
    message:
      'If this phone asks for a code, type the one on the stick. Then tap Pair on the stick.',
    failedTitle: 'Not paired',
    failures: {
      unreachable:
        'The stick did not answer. Keep it close and try again. If it was paired before, erase it (tap its top bar, then Erase) and forget it in this phone’s Bluetooth settings.',
      declined: 'Pairing was declined on the stick.',
      alreadyPaired:
        'This stick is paired already. To erase it, tap its top bar, then Erase.',
      incompatible:
        'This stick’s firmware does not match this version of Holdfast. Update both.',
      unrecognized: 'The stick did not accept this phone. Try again.',
      notSaved:
        'The pairing could not be saved. Check that your phone has free space.',
    },
  },
  details: {
    battery: 'Battery',
    percent: '{{percent}}%',
    signal: 'Signal',
    firmware: 'Firmware',
    unknown: '–',
    lastSync: 'Last sync {{time}}',
    lowBattery:
      'The stick’s battery is low. Charge it, or its button and display will stop working.',
  },
  signal: { strong: 'Strong', fair: 'Fair', weak: 'Weak' },
  preview: {
    title: 'Critical info',
    upToDate: 'On the stick',
    outdated: 'Not on the stick yet',
    waiting: 'Your changes go to the stick when it reconnects.',
    pageLabel: 'Stick page {{number}} of {{count}}: {{text}}',
    pageCount: 'This takes {{count}} pages. A medic taps More to see them all.',
    allergiesContinue:
      'Your allergies do not all fit on the first page. Put the most serious first.',
    undrawableTitle: '{{field}}: some text cannot be shown',
    undrawable:
      'The stick shows [?] instead of “{{text}}”. Add the same in Latin letters.',
    push: 'Push critical info',
    pushed: 'The stick is up to date.',
    pushFailed: 'The stick did not answer. It is updated when it reconnects.',
    addProfile: 'Add medical profile',
    editProfile: 'Edit medical profile',
  },
  page: {
    labels: {
      bloodType: 'BLOOD TYPE',
      allergies: 'ALLERGIES',
      medications: 'MEDICATIONS',
      contactText: 'CONTACT',
    },
    continues: '>> MORE ON THE NEXT PAGE',
    notRecorded: 'not recorded',
    placeholder: '[?]',
  },
  rename: {
    title: 'Rename stick',
    name: 'Name',
    invalid: 'Use between 1 and {{limit}} characters.',
    save: 'Save name',
  },
  unpair: {
    action: 'Unpair stick',
    title: 'Unpair the stick?',
    message:
      'This erases your medical profile from the stick, and its SOS button stops working.',
    confirm: 'Erase and unpair',
    outOfReachTitle: 'The stick is out of reach',
    outOfReach:
      'It will keep showing your medical profile. To erase it yourself, wake it, tap its top bar, then tap Erase.',
    confirmOutOfReach: 'Unpair anyway',
    done: 'Stick erased and unpaired.',
    notErasedTitle: 'Unpaired, but not erased',
  },
  askNotification: {
    title: 'Ask Holdfast',
    body: 'Tap to ask your question by voice.',
  },
};
