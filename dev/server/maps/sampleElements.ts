type SampleElement = [
  type: 'node' | 'way' | 'relation',
  lat: number,
  lon: number,
  tags: Record<string, string>,
];

/** Fictional facilities on the streets of the sample tiles. */
// prettier-ignore
export const SAMPLE_ELEMENTS: SampleElement[] = [
  ['way', 39.2966, -76.5925, { amenity: 'hospital', name: 'Broadway General Hospital', emergency: 'yes', phone: '+1 410-555-0100', opening_hours: '24/7' }],
  ['relation', 39.2908, -76.5475, { amenity: 'hospital', name: 'Eastside Medical Center', emergency: 'yes', phone: '+1 410-555-0101;+1 410-555-0102' }],
  ['node', 39.2832, -76.5762, { amenity: 'hospital', name: 'Canton Community Hospital', emergency: 'no', 'contact:phone': '+1 410-555-0103', opening_hours: 'Mo-Fr 07:00-21:00; Sa-Su 09:00-17:00', 'addr:housenumber': '2900', 'addr:street': 'Fait Avenue' }],
  ['way', 39.2893, -76.5738, { 'emergency:social_facility': 'shelter', name: 'Ellwood School Gymnasium', phone: '+1 410-555-0110' }],
  ['node', 39.2915, -76.5990, { social_facility: 'shelter', 'social_facility:for': 'homeless', name: 'Lantern House', phone: '+1 410-555-0111', opening_hours: 'Mo-Su 18:00-08:00' }],
  ['node', 39.2908, -76.5828, { emergency: 'assembly_point' }],
  ['way', 39.2948, -76.5790, { amenity: 'fire_station', name: 'Engine Company 71', phone: '911' }],
  ['node', 39.2838, -76.5935, { amenity: 'fire_station', name: 'Fells Point Ladder 72', phone: '+1 410-555-0120' }],
  ['node', 39.2865, -76.5672, { amenity: 'police', name: 'Highlandtown Police Post', phone: '+1 410-555-0130', opening_hours: '24/7' }],
  ['node', 39.2856, -76.5838, { amenity: 'pharmacy', name: 'Farmacia San José', phone: '+1 410-555-0140', opening_hours: 'Mo-Sa 08:00-20:00' }],
  ['node', 39.2866, -76.5688, { amenity: 'pharmacy', name: 'O’Malley’s Drugstore', phone: 'Mo-Fr 09:00-18:00' }],
  ['node', 39.2985, -76.5848, { healthcare: 'pharmacy', name: 'Monument Street Pharmacy', phone: '+1 410-555-0141' }],
  ['node', 39.2872, -76.5806, { amenity: 'drinking_water' }],
  ['node', 39.2915, -76.5775, { man_made: 'water_well', drinking_water: 'boil', name: 'Old Park Pump' }],
  ['node', 39.3015, -76.5745, { natural: 'spring', drinking_water: 'conditional' }],
  ['node', 39.2778, -76.5735, { amenity: 'water_point', 'drinking_water:legal': 'no', name: 'Marina Standpipe' }],
  ['node', 39.2938, -76.5842, { social_facility: 'food_bank', name: 'Butchers Hill Pantry', phone: '+1 410-555-0150', opening_hours: 'Tu,Th 10:00-16:00' }],
  ['node', 39.2880, -76.5945, { social_facility: 'soup_kitchen', name: 'Open Table Kitchen' }],
  ['way', 39.2955, -76.5728, { amenity: 'fuel', brand: 'Harbor Fuel', opening_hours: '24/7' }],
  ['node', 39.2808, -76.5808, { amenity: 'fuel', name: 'Boston Street Gas', phone: '+1 410-555-0160' }],
  ['way', 39.2848, -76.5872, { shop: 'car_repair', name: 'Fleet Street Motors', phone: '+1 410-555-0170' }],
  ['node', 39.2872, -76.5660, { shop: 'tyres', name: 'Conkling Tire', phone: '+1 410-555-0171' }],
  // The app must drop these: a duplicate, a bus shelter and a private tap.
  ['node', 39.2968, -76.5921, { amenity: 'hospital', name: 'Broadway General Hospital' }],
  ['node', 39.2862, -76.5785, { amenity: 'shelter', shelter_type: 'public_transport' }],
  ['node', 39.2890, -76.5760, { amenity: 'drinking_water', access: 'private' }],
];
