export const alerts = {
  title: 'Alerts',
  detailTitle: 'Alert',
  missingHeadline: 'Official alert',
  refresh: 'Check for alerts now',
  lastUpdated: 'Last updated {{time}}',
  neverUpdated: 'Not updated for this area yet',
  unconfirmed: 'Area not confirmed',
  saveFailed:
    'These alerts could not be saved for later. Check that your phone has free space.',
  severity: {
    extreme: 'Extreme',
    severe: 'Severe',
    moderate: 'Moderate',
    minor: 'Minor',
    unknown: 'Severity unknown',
  },
  filter: {
    label: 'Alerts to show',
    active: 'Active',
    expired: 'Expired',
    deselected: 'Other areas',
  },
  timing: {
    issued: 'Issued {{time}}',
    starts: 'Starts {{time}}',
    ends: 'Ends {{time}}',
    ongoing: 'No end time given',
    ended: 'Ended {{time}}',
    outdated: 'Out of date; may still apply',
    canceled: 'Cancelled {{time}}',
  },
  countrySource: {
    location: 'from your location',
    lastCountry: 'where you last were',
    override: 'chosen by you',
  },
  countryInForce: '{{country}}, {{source}}',
  settingsTitle: 'Where',
  unknownCountry: 'Country not known',
  areaSource: {
    location: 'Around you',
    lastLocation: 'Around your last known location',
    regions: 'In your offline maps',
    selection: 'In your chosen areas',
    none: 'Whole country',
  },
  coverage: {
    current: {
      summary: 'Up to date',
      title: 'No alerts',
      message: 'The providers below have nothing in force for this area.',
    },
    checking: {
      summary: 'Checking…',
      title: 'Checking for alerts',
      message: 'This can take a minute on a weak signal.',
    },
    offline: {
      summary: 'Offline',
      title: 'Offline',
      message:
        'New alerts cannot reach you without signal. Listen to local radio if you can.',
    },
    failed: {
      summary: 'Provider failed',
      title: 'A provider failed',
      message:
        'There may be alerts that are not shown here. Holdfast will keep trying.',
    },
    stale: {
      summary: 'Out of date',
      title: 'Alerts are out of date',
      message: 'There may be newer alerts that are not shown here.',
    },
    noCountry: {
      summary: 'Choose country',
      title: 'Where are you?',
      message: 'Choose your country, or turn on location, to get its alerts.',
    },
    noNationalProvider: {
      summary: 'Worldwide only',
      title: 'No national provider here',
      message:
        'Holdfast shows only major disasters in this country. Follow local radio and officials for other warnings.',
    },
  },
  offlineSince: 'Offline since {{time}}',
  home: {
    none: 'No alerts',
    severityCount: '{{severity}}: {{alertCount}}',
    unknownCount: '?',
    unavailable: 'Not available',
  },
  empty: {
    expiredTitle: 'No expired alerts',
    expiredMessage: 'An alert stays here for 24 hours after it ends.',
    deselectedTitle: 'None in other areas',
    deselectedMessage: 'Alerts for areas you did not choose appear here.',
  },
  providers: {
    title: 'Providers',
    national: 'National',
    worldwide: 'Worldwide',
    description: '{{scope}} · {{state}}',
    disabledDescription: 'Not used in this country',
    footnote:
      'Providers for other countries are never contacted. Alerts can arrive late, so always follow sirens and local officials.',
    status: {
      current: 'Active',
      checking: 'Checking',
      offline: 'Offline',
      failed: 'Failed',
      stale: 'Out of date',
      disabled: 'Off',
    },
    failure: {
      unreachable: 'It could not be reached.',
      timeout: 'It took too long to answer.',
      tooLarge: 'Its reply was too large.',
      httpError: 'It answered with an error.',
      invalidFormat: 'Its reply could not be read.',
      incomplete: 'Some of its alerts could not be read.',
    },
  },
  detail: {
    area: 'Area',
    starts: 'Starts',
    ends: 'Ends',
    issued: 'Issued',
    issuedBy: 'Issued by',
    provider: 'Data source',
    instruction: 'What to do',
    description: 'What is happening',
    openGuide: 'Open the safety guide',
    openSource: 'Open the source',
    unconfirmedMessage:
      'Holdfast cannot tell whether this covers you. Check the area below.',
    disclaimer:
      'There can be a delay between the issuer and this screen. The source has the latest information.',
    worldwideDisclaimer:
      'This is an automatic estimate of a disaster’s impact. It does not replace official warnings.',
    missingTitle: 'This alert is no longer listed',
    missingMessage:
      'It ended more than a day ago, or no longer covers your area.',
    showAll: 'Show current alerts',
  },
  areas: {
    title: 'Your areas',
    choose: 'Choose your areas',
    noneChosen: 'None chosen',
    requiredMessage:
      'These are the alerts for the whole country. Choose your areas, or turn on location, to be notified of severe ones.',
    optionalMessage:
      'Some alerts only name their area. Choose yours once, and the rest move to “Other areas”.',
    introduction:
      'Choose every name that covers you, including wider regions and coasts.',
    search: 'Search areas',
    save: 'Save',
    saveCount_one: 'Save {{count}} area',
    saveCount_other: 'Save {{count}} areas',
    emptyTitle: 'No area found',
    emptyMessage:
      'An area is listed once a provider has named it. Turn on location or save an offline map to be notified sooner.',
  },
  region: {
    title: 'Region',
    choose: 'Choose your country',
    automatic: 'Automatic',
    introduction:
      'This country is used for alerts and the emergency number until your location shows another.',
    locatedMessage:
      'Your location shows {{country}}, and comes first. To use another country, turn location off and then choose it here.',
    search: 'Search countries',
    emptyTitle: 'No country found',
    emptyMessage: 'Try its English name or its two-letter code.',
  },
  notification: {
    title: '{{severity}}: {{title}}',
    unconfirmed: 'Area not confirmed: {{areas}}',
  },
};
