export interface TriageRule {
  /** Space-separated concepts; the question must hold one from each entry. */
  conditions: string[];
  /** `guide-id` or `guide-id#section-id`. Only these guides may answer. */
  targets: string[];
}

const CPR_GUIDES = ['cpr-adult', 'cpr-child', 'cpr-infant'];
const COLLAPSED = 'apnea unconscious';

/** For "he won't wake up" and nothing more: check the breathing, with CPR beside it. */
export const UNKNOWN_BREATHING_TARGETS = [
  'recovery-position#recognise',
  ...CPR_GUIDES,
];

/**
 * Breathing and consciousness outrank every other word: "cut his hand and is not breathing"
 * needs CPR. A cause counts only when it changes the first steps. The first match wins.
 */
export const TRIAGE_RULES: TriageRule[] = [
  {
    conditions: ['choke', 'unconscious limp floppy collapse faint'],
    targets: ['choking-adult#unresponsive', 'choking-infant#unresponsive'],
  },
  {
    conditions: ['apnea', 'choke'],
    targets: ['choking-adult', 'choking-infant'],
  },
  {
    conditions: [COLLAPSED, 'lightning'],
    targets: ['lightning#struck'],
  },
  {
    conditions: [COLLAPSED, 'electric powerline wire outlet'],
    targets: ['electric-shock'],
  },
  {
    conditions: [
      COLLAPSED,
      'drown pool lake river pond sea bath swim underwater',
    ],
    targets: ['drowning'],
  },
  {
    conditions: ['apnea', 'water', 'pull drag under fall face found'],
    targets: ['drowning'],
  },
  {
    conditions: [COLLAPSED, 'opioid naloxone overdose'],
    targets: ['opioid-overdose'],
  },
  {
    conditions: ['apnea', 'birth born deliver'],
    targets: ['emergency-childbirth#not-breathing'],
  },
  {
    conditions: [COLLAPSED, 'carbonmonoxide generator'],
    targets: ['carbon-monoxide'],
  },
  {
    conditions: [COLLAPSED, 'silo manure slurry'],
    targets: ['grain-bins#gas'],
  },
  {
    conditions: [COLLAPSED, 'hypothermia'],
    targets: ['hypothermia#unresponsive'],
  },
  { conditions: ['apnea', 'aed'], targets: ['aed', ...CPR_GUIDES] },
  { conditions: ['apnea'], targets: CPR_GUIDES },
  { conditions: ['unconscious collapse', 'gasp'], targets: CPR_GUIDES },
  { conditions: ['unconscious', 'dyspnea'], targets: CPR_GUIDES },
  {
    conditions: [
      'dyspnea wheeze gasp',
      'sting bee wasp hornet allergy hives welt',
    ],
    targets: ['anaphylaxis'],
  },
  {
    conditions: ['dyspnea', 'eat', 'nut shellfish swell rash itch'],
    targets: ['anaphylaxis'],
  },
  {
    conditions: ['dyspnea', 'swallow eat'],
    targets: ['choking-adult', 'choking-infant', 'poisoning'],
  },
  {
    conditions: ['unconscious faint', 'alcohol'],
    targets: ['poisoning#alcohol', 'opioid-overdose'],
  },
  {
    conditions: ['unconscious', 'diabetes hypoglycemia insulin'],
    targets: ['low-blood-sugar#unresponsive'],
  },
  {
    conditions: ['unconscious', 'breathe', 'spine neck fall crash head'],
    targets: ['recovery-position#spine'],
  },
  {
    conditions: ['unconscious faint collapse', 'breathe'],
    targets: ['recovery-position'],
  },
];
