/** Mobile phones treat 112 as an emergency number in every country. */
const FALLBACK_NUMBER = '112';

/** Each country's general emergency number, or else its ambulance or rescue number. */
const COUNTRY_CODES_BY_NUMBER: Record<string, string> = {
  '000': 'AU CC CX',
  '03': 'TM',
  '14': 'DZ',
  '15': 'EH GF GP MA MF ML NC NE PF PM WF',
  '18': 'BF BL DJ KM MR SN TD',
  '101': 'IL PS',
  '102': 'MV NP',
  '103': 'AM BY KG MN',
  '104': 'CU',
  '110': 'JM LK SY',
  '111': 'NR NZ PG',
  '112':
    'AD AL AO AT AX AZ BE BG BI BJ BT CH CY CZ DE DK EE ES FI FO FR GE GI GL GR HR HU ID IE IN IS IT KW KZ ' +
    'LI LS LT LU LV MC MD ME MK MQ MT NL PL PT RE RO RS RU RW SE SI SK ST TJ TL TR TZ UA VA VU XK YT ZA',
  '113': 'NO SJ',
  '114': 'ER MU',
  '115': 'IR SR VN',
  '116': 'GM PE',
  '117': 'MZ',
  '118': 'BO CD CG HT MG SM TG',
  '119': 'JP KH KP KR TW',
  '120': 'CN',
  '122': 'IQ',
  '123': 'CO EG GT',
  '124': 'BA',
  '128': 'NI',
  '130': 'CV',
  '131': 'CL',
  '140': 'LB',
  '180': 'CI',
  '190': 'TN',
  '191': 'YE',
  '192': 'BR',
  '193': 'GH LY',
  '194': 'KI',
  '195': 'LA',
  '199': 'MM',
  '511': 'BB',
  '911':
    'AG AI AR AS AW BM BQ BS BZ CA CR CW DO EC ET FJ FM GD GU JO KN KY LC LR MH MP MS MX PA PH PR PW PY SA ' +
    'SV TC TO TV US UY VC VE VG VI WS',
  '913': 'GY',
  '990': 'TT',
  '991': 'BN',
  '995': 'SG',
  '997': 'BW',
  '998': 'AE CK MW',
  '999':
    'AC BD BH DM FK GB GG HK IM JE KE MO MY NU QA SB SC SD SH SL SO SS SZ UG ZM ZW',
  '1122': 'PK',
  '1220': 'CF',
  '1300': 'GA',
  '1669': 'TH',
  '9999': 'OM',
};

export const EMERGENCY_NUMBERS = new Map(
  Object.entries(COUNTRY_CODES_BY_NUMBER).flatMap(([number, countryCodes]) =>
    countryCodes.split(' ').map(countryCode => [countryCode, number] as const),
  ),
);

export interface EmergencyNumber {
  number: string;
  /** Null for the international fallback. */
  countryCode: string | null;
}

export function getEmergencyNumber(
  countryCode: string | null,
): EmergencyNumber {
  const number = EMERGENCY_NUMBERS.get(countryCode ?? '');
  return number
    ? { number, countryCode }
    : { number: FALLBACK_NUMBER, countryCode: null };
}
