export const regions = {
  title: 'Offline regions',
  introduction:
    'Save the map and its places while you have signal. They then work without it.',
  nearbyName: 'Around me',
  defaultName: 'My region',
  downloadNearby: 'Download around me',
  nearbyDetail: '{{distance}} each way · {{estimate}}',
  chooseArea: 'Choose an area',
  pickerHint: 'Move the map and drag the corners.',
  pickerOffline:
    'You are offline. The download will start when there is signal.',
  name: 'Name',
  download: 'Download',
  dimensions: '{{width}} by {{height}}',
  estimate: 'About {{size}}',
  placesOnly: 'Places only',
  usage: '{{regionCount}} of {{limit}} regions · {{size}} on this phone',
  tileSummary: 'Street map · {{size}}',
  tileProgress: 'Street map · {{size}} so far',
  blankTiles_one: '1 small part of this area has no map, so it is blank.',
  blankTiles_other:
    '{{count}} small parts of this area have no map, so they are blank.',
  placeSummary_one: '1 place · Last updated {{time}}',
  placeSummary_other: '{{count}} places · Last updated {{time}}',
  placesPending: 'Places are not downloaded yet.',
  show: 'Show',
  verify: 'Check',
  verifying: 'Checking',
  verified: 'The saved map of “{{name}}” is undamaged.',
  verifyFailed: 'The files could not be read. Try again.',
  update: 'Update',
  repair: 'Repair',
  repairTitle: '“{{name}}” needs repair',
  failedTitle: '“{{name}}” did not finish',
  confirmDelete: 'Delete region',
  deleteTitle: 'Delete “{{name}}”?',
  deleteMessage:
    'You will need signal to get its map and places again. Other regions stay whole.',
  status: {
    queued: 'Waiting to start',
    ready: 'Ready',
    mapOnly: 'No places yet',
    failed: 'Failed',
    damaged: 'Needs repair',
  },
  pause: {
    noTileSource:
      'This version of Holdfast has no street map to download. Places still download, with their distance and direction.',
    lowBattery: 'Map downloads are paused while low battery mode is on.',
    offline: 'The download will carry on when there is signal.',
    serverBusy: 'The map server is busy. The download will carry on by itself.',
  },
  refusal: {
    invalidArea: 'The map does not cover this area.',
    tooManyRegions:
      'You can keep {{regionLimit}} regions. Delete one to add another.',
    tooManyTiles:
      'This area is too large: the limit is {{tileLimit}} map squares. Zoom in or make the box smaller.',
    diskFull: 'There is not enough free space on this phone for this area.',
  },
  failure: {
    damaged:
      'Part of this map is missing or damaged. The rest still works. Repair needs signal.',
    notCovered: 'The map server has no map of this area.',
    notAnImage:
      'Something other than a map arrived. If this Wi-Fi needs a sign-in, do that first.',
    serverError: 'The map server did not send part of this map.',
    diskFull: 'There is not enough free space on this phone.',
    saveFailed: 'The map could not be saved.',
  },
  refresh: {
    refreshing: 'Updating places…',
    unreachable: 'Places were not updated: the server could not be reached.',
    serverBusy: 'Places were not updated: the server is busy.',
    queryFailed: 'Places were not updated: the server ran out of time.',
    tooLarge: 'This area has too many places. Save it as smaller regions.',
    invalidResponse: 'Places were not updated: the reply could not be read.',
    saveFailed:
      'Places could not be saved. Check that your phone has free space.',
  },
};
