export const guideSearch = {
  label: 'Search guides',
  clear: 'Clear search',
  resultCount_one: '{{count}} guide',
  resultCount_other: '{{count}} guides',
  notInstalledTitle: 'In packs you have not installed',
  emptyTitle: 'No guides found',
  emptyMessage: 'Try a simpler word, such as “burn”, “flood” or “water”.',
  showPacks: 'Show all packs',
};
