/** Whether the reader is the one in danger, or is helping that person. */
export type Role = 'victim' | 'helper';

const VICTIM_PATTERNS = [
  /\b(?:i|im|we)(?: (?:am|m|are|re|was|were|ve|have|got|get|been|both|all))* (?:trapped|stuck|buried|lost(?! (?:my|our|sight))|caught|pinned|choking|suicidal|panicking|having|being|sinking|swept|about to)\b/,
  /\bi (?:want to|wanna|am going to|m going to) (?:die|end|faint|pass)\b/,
  /\b(?:(?<!by )myself|on yourself|i cannot (?:sleep|cope|calm down)|my (?:own )?life|i feel(?! like (?:my|he|she))|estoy|estamos|me quiero|quiero morir)\b/,
  /\bmy (?:legs?|arms?|foot|hand) (?:is|are|s) (?:trapped|stuck|pinned)\b/,
];
const OTHER_PERSON_PATTERN =
  /\b(?:s?hes?|him|his|her|himself|herself|them|themselves|some(?:one|body)|person|people|victim|casualty|patient|(?:boy|girl)?friends?|buddy|mate|partner|husband|wife|dad|father|m[ou]m|mother|son|daughter|brother|sister|cousin|uncle|aunt|grand\w+|gran|granny|nana?|nephew|niece|hubby|spouse|child|kids?|baby|toddler|teen(?:ager)?|boy|girl|man|woman|guy|neighbou?rs?|roommate|(?:co)?worker|colleague|skiers?|snowboarders?|hikers?|climbers?|they|alguien|amig[oa]|herman[oa]|hij[oa]|espos[oa]|companer[oa]|se quiere)\b/;

const NOT_A_PATIENT_PATTERN =
  /\bwith (?:my|our) \w+$|\b(?:should|can|do|would) (?:a person|someone|people) (?:do|survive)\b/;

const ANIMAL =
  '(?:dogs?|pupp(?:y|ies)|pup|cats?|kittens?|kitty|pets?|horses?|pony|foal|cows?|goats?|sheep|lamb|rabbit|hamster|parrot|canine|feline|labrador|perr(?:it)?[oa]s?|gat(?:it)?[oa]s?|mascotas?|caballo|vaca)';
const HUMAN =
  '(?:husband|wife|dad|father|m[ou]m|mother|son|daughter|child|kid|toddler|baby|friend|brother|sister|grand[mp]a|man|woman|rider)';
/** A person named after the animal is the patient: "the dog barked and I found my wife". */
const ANIMAL_PATTERN = new RegExp(
  `\\b${ANIMAL}\\b(?!.* ${HUMAN}\\b(?! (?:s|aspirin|dose)\\b))`,
);
/** Mentions in which the animal is the cause, or a bystander, of harm to a person. */
const ANIMAL_AS_CAUSE_PATTERN = new RegExp(
  [
    `${ANIMAL} (?:just |has |had )?(?:bit|bites?(?! (?:a|an|into))|bitten (?:me|my|him|her)|scratch\\w*|attack\\w*|maul\\w*|nipped|kick\\w*|knocked|tripped (?:me|him|her)|jumped (?:up|on)|threw (?:me|him|her)|bucked|trampled|licked (?:me|my)|allerg(?:y|ies)|hair|dander|saliva|tick|dip|food|litter|chop|sank|(?:s )?milk)\\b(?! by)`,
    `(?:by|off|from|over|hot|walking|walked|riding|chasing|petting|allergic to|with|mordio|arano|aranazo de|usar el|mordedura de|mordida de) (?:(?:a|an|the|my|our|his|her|un|una|stray|wild|rabid|neighbou?rs?|friends?|s) )*${ANIMAL}\\b`,
    `${ANIMAL} s (?:pills|medicine|medication|tablets)`,
  ]
    .map(pattern => `\\b${pattern}`)
    .join('|'),
  'g',
);
const TREATING_ANIMAL_PATTERN = new RegExp(
  `\\b(?:ticks?|stinger|wrong) (?:from|off|with) (?:a|my|the|our) ${ANIMAL}\\b`,
);
/** People who are ill beside the animal are the patients, as with carbon monoxide. */
const OWN_SYMPTOM_PATTERN = new RegExp(
  `\\b(?:i|im|we|everyone|everybody)(?: (?!${ANIMAL}|s?hes?\\b)\\w+){0,4} (?:headaches?|dizzy|nauseous)\\b`,
);

/** `text` is space-separated output of `splitWords`. */
export function detectRoles(text: string): Role[] {
  const roles: Role[] = [];
  if (VICTIM_PATTERNS.some(pattern => pattern.test(text))) {
    roles.push('victim');
  }
  if (OTHER_PERSON_PATTERN.test(text.replace(NOT_A_PATIENT_PATTERN, ''))) {
    roles.push('helper');
  }
  return roles;
}

export function isAboutAnimal(text: string): boolean {
  return (
    TREATING_ANIMAL_PATTERN.test(text) ||
    (ANIMAL_PATTERN.test(text.replace(ANIMAL_AS_CAUSE_PATTERN, '')) &&
      !OWN_SYMPTOM_PATTERN.test(text))
  );
}
