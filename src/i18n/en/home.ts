export const home = {
  offline: 'Offline',
  askTitle: 'Ask what to do',
  guidesTitle: 'Read guides',
};
