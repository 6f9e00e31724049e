export const home = {
  offline: 'Offline',
  askTitle: 'Ask what to do',
  askDescription: 'Cited steps, no signal needed',
  guidesTitle: 'Read the guides',
  guidesDescription: 'First aid and more',
};
