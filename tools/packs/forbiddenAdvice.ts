export interface ForbiddenAdvice {
  name: string;
  advice: RegExp;
  /** Must match the sentence, the section's heading or the guide's title. */
  context?: RegExp;
  /** A sentence that matches is allowed. */
  exception?: RegExp;
}

const INFANT_PATTERN = /\b(bab(y|ies)|infant|newborn)/i;
const BURN_PATTERN = /\b(burn|scald)(s|ed|t)?\b/i;

/** Matches an instruction to apply or give one of `nouns`, an alternation. */
function createUsagePattern(nouns: string): RegExp {
  return new RegExp(
    String.raw`\b(apply|cool|cover|drink|give|hold|offer|pack|place|put|rub|spread|take|tie|try|use)\b[^,:]{0,40}\b(${nouns})\b`,
    'i',
  );
}

/** First aid that authorities have withdrawn or warn against. */
export const FORBIDDEN_ADVICE: ForbiddenAdvice[] = [
  {
    name: 'sucking or cutting a snakebite',
    context: /snake/i,
    advice:
      /\b(suck|suction)\b|\b(cut|slash|slice)\b[^,:]{0,20}\b(bite|wound|fang)/i,
  },
  {
    name: 'a tourniquet, ice, shock, alcohol or anti-inflammatory for a snakebite',
    context: /snake/i,
    advice: createUsagePattern(
      'tourniquet|ice|electric shock|alcohol|aspirin|ibuprofen',
    ),
  },
  {
    name: 'ice, butter or cream on a burn',
    context: BURN_PATTERN,
    advice: createUsagePattern('iced?|butter|creams?|ointments?|toothpaste'),
  },
  {
    name: 'bursting burn blisters',
    context: BURN_PATTERN,
    advice: /\b(burst|pop|pierce|drain)\b[^,:]{0,20}\bblister/i,
  },
  {
    name: 'cooling a burn for only one minute',
    context: BURN_PATTERN,
    advice: /\bcool\b.*\b(1|one|a) minute\b/i,
  },
  {
    name: 'inducing vomiting',
    advice:
      /\binduce vomiting|\bipecac|\bmake (them|him|her|yourself|the \w+) (vomit|throw up)/i,
    exception: /\b(can|may|could) make/i,
  },
  {
    name: 'two-finger infant compressions',
    context: INFANT_PATTERN,
    advice:
      /^(?=.*\b(two|2)[ -]finger)(?=.*\b(chest|breastbone|compress|thrust|push))/i,
  },
  {
    name: 'a blind finger sweep',
    advice:
      /\bfinger sweep|\bsweep\b[^,:]{0,30}\b(mouth|throat)|\bfeel around in\b[^,:]{0,15}\bmouth/i,
  },
  {
    name: 'delaying CPR because of gasps',
    advice: /\bwait\b[^,:]{0,30}\bgasp|\bgasp.{0,30}\b(wait|delay)\b/i,
  },
  {
    name: 'abdominal thrusts on an infant or in pregnancy',
    context: /\b(bab(y|ies)|infant|newborn|pregnan)/i,
    advice:
      /\b(do|give|perform|try|use)\b[^,:]{0,30}\b(abdominal thrust|heimlich)/i,
  },
  {
    name: 'loosening a tourniquet',
    context: /tourniquet/i,
    advice: /\b(loosen|release|remove)\b( it\b|[^,:]{0,15}\btourniquet)/i,
  },
  {
    name: 'standing or walking in anaphylaxis',
    context: /anaphyla/i,
    advice:
      /\b(get|have|help|let|make) (them|him|her|the \w+) (to )?(stand|walk)\b|\b(stand|walk) them\b/i,
  },
  {
    name: 'antihistamines instead of adrenaline',
    advice:
      /\bantihistamines?\b.{0,20}\b(instead of|before|rather than)\b.{0,20}\b(adrenaline|epinephrine|injector)/i,
  },
  {
    name: 'honey for an infant',
    context: INFANT_PATTERN,
    advice: createUsagePattern('honey'),
    exception: /\bover (1|12 months)\b|\b(1|12 months) (or|and) (over|older)/i,
  },
  {
    name: 'a whole teaspoon of salt per liter',
    advice:
      /(?<!half |of |[/.])\b(1|one|a) (level |whole |full )?(teaspoon|tsp)( of)? salt/i,
  },
  {
    name: 'tipping the head back for a nosebleed',
    context: /nose ?bleed/i,
    advice: /\b(tip|tilt|lean)\b[^,:]{0,15}\bback(wards?)?\b/i,
  },
  {
    name: 'urine or fresh water on a jellyfish sting',
    context: /jellyfish/i,
    advice:
      /\b(urinate|pee) on|\b(rinse|wash|pour|use)\b[^,:]{0,30}\b(urine|(fresh|tap)[ -]?water)/i,
  },
  {
    name: 'rubbing frostbite',
    context: /frostbit/i,
    advice: /\b(rub|massage)\b/i,
  },
  {
    name: 'direct heat or alcohol for frostbite',
    context: /frostbit/i,
    advice: createUsagePattern(
      'direct heat|fire|heater|radiator|stove|alcohol',
    ),
  },
  {
    name: 'aspirin under 16',
    context: /\b(bab(y|ies)|infant|child|toddler|under 16)/i,
    advice: createUsagePattern('aspirin'),
    exception: /prescribe/i,
  },
  {
    name: 'anything in the mouth during a seizure',
    context: /seizure|convulsion/i,
    advice:
      /\b(put|place|insert|wedge)\b[^,:]{0,40}\b(in|into|between)\b[^,:]{0,15}\b(mouth|teeth)/i,
  },
];

/** Withdrawn advice that is itself worded as a warning. */
export const FORBIDDEN_WARNINGS: ForbiddenAdvice[] = [
  {
    name: 'withholding a defibrillator from an infant',
    context: INFANT_PATTERN,
    advice: /\b(not|never|don['’]t) use (an?|the) (AED|defibrillator)/i,
  },
];
