export const sos = {
  name: 'SOS',
  types: {
    medical: 'Medical',
    trapped: 'Trapped',
    fire: 'Fire',
    other: 'Other emergency',
    safe: 'Safe',
  },
  locationUnknown: 'Location unknown',
  position: 'Position',
  positionDetail: '{{coordinates}}\nWithin {{accuracy}}, measured {{age}}',
  timeAndAge: '{{time}}, {{age}}',
  hold: {
    label: 'Send SOS',
    instruction: 'Hold for 3 seconds to alert nearby phones',
    hint: 'Hold for 3 seconds, or double-tap and then confirm.',
    keepHolding: 'Keep holding',
    sendNow: 'Send SOS now',
    confirmTitle: 'Send an SOS?',
    confirmMessage:
      'Nearby phones with Holdfast will sound an alarm and show where you are.',
  },
  details: {
    title: 'Type and note',
    add: 'Add a type or note',
    edit: 'Change type or note',
    type: 'What is happening?',
    note: 'Note (optional)',
    notePlaceholder: 'Second floor, two people, one cannot walk',
    noteLength: '{{length}} of {{limit}} characters',
    noteTooLong_one:
      'Remove {{count}} character to fit the limit of {{limit}}.',
    noteTooLong_other:
      'Remove {{count}} characters to fit the limit of {{limit}}.',
    privacy:
      'Once you send an SOS, anyone nearby can read its type, note and position.',
    save: 'Save for my SOS',
    update: 'Update my SOS',
  },
  bluetooth: {
    off: 'Bluetooth is off, so an SOS cannot be sent or received.',
    turnOn: 'Turn on Bluetooth',
    unsupported:
      'This phone has no Bluetooth Low Energy, so it cannot send or receive an SOS.',
    notAdvertising:
      'Other phones cannot find this one at the moment. It can still find them, so an SOS may take longer.',
  },
  service: {
    stick: {
      title: 'Listening for your stick',
      body: 'Its SOS button works while this phone is locked.',
    },
    on: {
      title: 'Listening for an SOS',
      body: 'This phone passes on calls for help nearby.',
    },
    off: {
      title: 'Bluetooth is off',
      body: 'An SOS cannot be sent or received.',
    },
  },
  status: {
    title: 'Your SOS',
    titles: {
      queued: 'SOS waiting to send',
      broadcasting: 'Sending SOS',
      offering: 'SOS no longer repeating',
      expired: 'SOS has stopped',
      cancelled: 'SOS cancelled',
    },
    queued: 'It goes out the moment Bluetooth is on.',
    expired: 'It is over an hour old, so no phone passes it on.',
    notReceived: 'Nobody has received it yet.',
    received_one: 'At least {{count}} phone has received it.',
    received_other: 'At least {{count}} phones have received it.',
    cancelReceived: 'A nearby phone has received your “I’m safe”.',
    cancelNotReceived: 'Nobody has received your “I’m safe” yet.',
    cancelExplanation:
      'For an hour, this phone tells each phone it meets that you are safe.',
    caution:
      'This does not mean that anyone has seen it. Call or text too, if you can.',
    searching:
      'It reaches phones with Holdfast within Bluetooth range. Call or text too, if you can.',
    offering:
      'The 10 minutes of repeats have ended. For up to an hour, your SOS still goes to each phone that comes near.',
    unsaved:
      'This SOS could not be saved on your phone. Keep Holdfast open: if it closes, the SOS may stop and you may not be able to cancel it.',
    keepOpen: {
      android: 'You can lock the phone. Do not force Holdfast to stop.',
      ios: 'Keep this screen open: a locked iPhone is harder to find. Do not swipe Holdfast away.',
    },
    open: 'View or cancel your SOS',
    sendAgain: 'Send again',
    peersReached: 'Phones reached',
    relays: 'Relays',
    orMore: '{{count}}+',
    started: 'Started',
    repeating_one: 'Repeats every 30 seconds, {{count}} minute left',
    repeating_other: 'Repeats every 30 seconds, {{count}} minutes left',
    repeatingUntilCancelled: 'Repeats every 30 seconds until you cancel',
    noPosition:
      'Location unknown. It is added when this phone finds it. Say where you are in the note.',
    keepSending: 'Keep sending',
    keepSendingDescription:
      'Carry on past 10 minutes, until you say that you are safe',
    sendText: 'Send a text message',
    sendTextDetail: 'With your position, if there is signal',
    sendTextDetailNoPosition: 'If there is signal',
    textIntroduction: 'SOS. I need help ({{type}}).',
    textPosition: 'My position at {{time}}: {{coordinates}}.',
    textFailed: 'The messages app did not open, so the text was copied.',
    cancel: 'I’m safe',
    cancelDetail: 'Cancel SOS',
    cancelTitle: 'End your SOS?',
    cancelMessage:
      'It stops, and phones that received it are told that you are safe.',
    cancelConfirm: 'Yes, I’m safe',
    cancelDismiss: 'I still need help',
    done: 'Done',
    emptyTitle: 'No SOS is being sent',
    emptyMessage:
      'If you need help, hold the SOS button on Home for 3 seconds.',
  },
  incoming: {
    title: 'Incoming SOS',
    alarm_zero: 'No SOS nearby is active now',
    alarm_one: 'SOS: someone nearby needs help',
    alarm_other: 'SOS: {{count}} calls for help nearby',
    headings: {
      active: 'Someone needs help',
      safe: 'The sender is safe',
      expired: 'No word for over an hour',
    },
    safeMessage: 'They cancelled their SOS {{age}}.',
    expiredMessage:
      'This phone has not heard that they are safe, so they may still need help.',
    unverified: 'Unverified',
    unverifiedMessage:
      'This message was damaged or altered on its way. Any part of it may be wrong, and it is not passed on.',
    clockMismatch:
      'The sender’s clock disagrees with yours. One of them is wrong, or this is an old SOS sent again.',
    locationUnknownMessage:
      'Their phone sent no position. Call out and listen.',
    ownLocationUnknown: 'Distance unknown',
    ownLocationUnknownMessage:
      'This phone does not know where it is. Their position is below.',
    distanceAndDirection: '{{distance}} {{direction}}',
    bearing: 'To the {{direction}}, {{degrees}}°',
    distanceAway: '{{distance}} away',
    stalePosition: 'Last known position, {{age}}',
    veryClose: 'Too close to give a direction. Call out and listen.',
    compassHint: 'Hold the phone flat and follow the arrow.',
    noCompassHint: 'No compass reading, so north is at the top.',
    north: 'N',
    sent: 'Sent',
    updated: 'Last updated',
    route: 'How it reached you',
    direct: 'Directly from the sender',
    relayed_one: 'Through {{count}} other phone',
    relayed_other: 'Through {{count}} other phones',
    pin: 'SOS here: {{type}}',
    unverifiedPin: 'Unverified SOS here: {{type}}',
    showOnMap: 'Show on map',
    caution:
      'Help only if it is safe for you. If you have signal, give the emergency services their position.',
    cautionNoPosition:
      'Help only if it is safe for you. If you have signal, tell the emergency services where you received this SOS.',
    dismiss: 'Dismiss',
    seeOthers_one: 'See {{count}} other call for help',
    seeOthers_other: 'See {{count}} other calls for help',
    missingTitle: 'This SOS is no longer kept',
    missingMessage: 'An SOS is removed from this phone within a day.',
  },
  nearby: {
    title: 'Phones',
    inRange: 'Nearby',
    unknownCount: '?',
    off: 'Bluetooth off',
    connected_zero: 'No phones connected',
    connected_one: '{{count}} phone connected',
    connected_other: '{{count}} phones connected',
    explanation:
      'Phones with Holdfast pass an SOS along by Bluetooth, with no signal.',
    background: 'Listen in the background',
    backgroundDescription:
      'Hear and pass on an SOS while Holdfast is not on screen',
    listTitle: 'SOS nearby',
    thisPhone: 'This phone',
    emptyTitle: 'No SOS received',
    emptyMessage: 'If someone nearby calls for help, it appears here.',
  },
};
