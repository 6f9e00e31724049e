export const readAloud = {
  start: 'Read aloud',
  stop: 'Stop reading aloud',
  failed:
    'This phone could not read aloud. It needs an English voice that works offline.',
  rangeSeparator: 'to',
  centimeters_one: '{{count}} centimetre',
  centimeters_other: '{{count}} centimetres',
  inches_one: '{{count}} inch',
  inches_other: '{{count}} inches',
};
