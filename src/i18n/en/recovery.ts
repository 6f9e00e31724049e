export const recovery = {
  title: 'This screen stopped working',
  message: 'You can still send an SOS, call for help and open the cards.',
};
