/** Wordings that ask for one of the standard sections, by section id. The first match that a guide has wins. */
export const SECTION_INTENTS: [sectionId: string, pattern: RegExp][] = [
  [
    'no-help',
    /\b(?:(?:no|without(?: a)?|cannot (?:get|reach|call)(?: to)?(?: an?| the)?|far from(?: a)?) (?:doctor|hospital|ambulance|help|medical)|(?:help|ambulance) (?:cannot|(?:is )?not) (?:come|coming|available))\b/,
  ],
  [
    'get-help',
    /\b(?:when|should|what|which|does|do i)\b.*\b(?:(?:see|call|seek|go to|get|need|require|take (?:\w+ ){1,2}to)s? (?:an? |the |for )?(?:doctor|hospital|ambulance|er|911|999|emergency|medical|professional|stitches))\b|\bwhen to worry\b/,
  ],
  [
    'never',
    /^(?:what|which|things?)\b(?: \w+){0,4} (?:not (?:to )?do|not be done|never|avoid(?:ed)?|mistakes)\b|\bwhat not to\b|\bque no (?:debo )?hacer\b/,
  ],
  [
    'recognise',
    /\b(?<!(?:has|have|having|shows?|showing|with|no) (?:\w+ ){0,2})(?:signs?|symptoms?|sintomas?)\b|\b(?:recogni[sz]e|identify|(?:tell|know|determine|check|assess) (?:if|whether)|how (?:do|can|would) (?:i|you) (?:know|tell)|difference between|saber si)\b|^what does .* (?:look|feel) like/,
  ],
  [
    'before',
    /\b(?:prepar\w+|prep|get ready|before (?:an?|the)|antes de)\b|^how (?:\w+ ){1,2}prevent\b/,
  ],
  [
    'after',
    /\b(?:do|safe|safety|home|clean(?:ing)? ?up) after\b|\b(?:is over|has passed|hacer despues)\b|^after (?:an?|the) \w+$/,
  ],
];

/** Sections that give background. A description of an emergency should not land on one. */
export const BACKGROUND_SECTION_IDS = [
  ...SECTION_INTENTS.map(([sectionId]) => sectionId),
  'uk',
];

/** Asks for the steps as a whole, whatever else the question says. */
export const ACTION_REQUEST_PATTERN =
  /\b(?:what (?:\w+ ){1,4}do|what to do|what now|what (?:steps|actions?)|be done|first aid|treat\w*|help|save|que hago|que hacer)\b/;

/** Asks for advice, as opposed to a fact or a service. */
export const ADVICE_PATTERN =
  /\b(?:what (?:do|should|can|must|would) (?:i|you|we|u) do|what to do|what (?:should be done|happens if|if|steps)|should(?: not)? (?:you|a|an|the|someone)|during|que hago|que hacer)\b/;

export const QUESTION_PATTERN =
  /\b(?:how|when|where|which|why|what|should|can (?:i|you|we)|is it|do i|como|cuant[oa]s?|cuando|donde|puedo)\b|^(?:can|is|are|does|do|will)\b(?! not)/;

export const QUESTION_OPENING_PATTERN =
  /^(?:how|what|why|when|where|which|who|is|are|do|does|can)\b/;

export const YES_NO_OPENING_PATTERN = /^(?:is|are|do|does|can|should|will)\b/;

/** A short prepositional phrase that ends the question. */
export const TRAILING_PHRASE_PATTERN =
  / (?:for|in|on|during|after|from|with) (?:an? |the )?(?:\w+ )?\w+$/;

/** Trivia, commands to a general assistant, pest control and how to do harm. */
export const OFF_TOPIC_PATTERNS = [
  /\bhow (?:to|(?:do|can) (?:i|you)) (?:kill|poison|choke|strangle|stab|drown|electrocute|knock out|get rid of|exterminate|attract|catch) (?:an? |the |my )?(?:some(?:one|body)|person|people|wife|husband|rats?|mice|mouse|ants?|spiders?|bees?|wasps?|bugs?|snakes?|fleas?|flies)\b(?! (?:s )?(?:bite|sting|venom))/,
  // Natural history: a creature or hazard, with no one in danger.
  /^(?:what|how|where|why|which|when|do|are)\b(?! to\b)(?!.*\b(?:i|you|we|my|our|should|if|people|person|some(?:one|body)|during|after|before|bit\w*|st[iu]ng\w*|poison\w*|venom\w*|danger\w*|hazard\w*|safe\w*|treat\w*|aid|signs?|symptoms?|warn\w*|watch|prep\w*|precautions?|protect\w*|remov\w*|disease|shelters?|drills?|ash|surviv\w*|prevent\w*|avoid\w*|do in|hide|way to|to (?:go|get|stay|run))\b).*\b(?:\w*snakes?|spiders?|bees?|wasps?|ants?|ticks?|jellyfish|scorpions?|mosquito\w*|tornado\w*|hurricanes?|earthquakes?|volcano\w*|tsunamis?|avalanches?)\b/,
  /\b(?:boiling|melting|freezing) point\b|^(?:do|are) you (?:have any|like|a|an|real)\b/,
  /^(?:who|whos)\b(?! (?:do|should|can|to|qualif|pays|is (?:most |more )?(?:at|eligible)))/,
  /\b(?:when|where|what|why|how|which)(?: \w+){0,3} (?:did|was|were) (?:the|it|they)\b|^(?:when|where|why|how|what) (?:did|was|were)\b/,
  /\b(?:what year|what time (?:does|do|is)|in the world|of all time|ever recorded|(?:1[5-9]|20)\d\d(?! ?m[gl])|come from|made (?:of|from)|names?|named|located$|called$|world record|meaning of|meaning$|definition|define|the word|in (?:spanish|french|german|italian|latin)|how do you say|facts?)\b/,
  /\bhow many (?:people|\w+ (?:are there|are in|does an?|do \w+ have|occur|happen))\b/,
  /\b(?:how|how long|where|why) (?:do|does|are|is) (?:\w+ ){1,3}(?:form(?:ed)?|made|measured|created|live|occur|reproduce|produced|generated)\b|^what do(?:es)? (?!i |we |you )(?:\w+ ){1,2}eat\b/,
  /^(?:please |can you |could you )?(?:play|book|order|set|schedule|add|remind|cancel|rename|draw|write|convert|recommend)\b/,
];

/** Each captures the medicine whose dose or side effects are asked for. */
export const DOSE_PATTERNS = [
  /\bside effects? (?:of|from) (?:taking )?([a-z]+)/,
  /^(?:what (?:\w+ ){0,4}|\w+ )?(?:dose|dosage) of ([a-z]+)/,
  /^(?:what (?:\w+ ){0,3})?([a-z]+) (?:dose|dosage|dosing)\b(?! of)/,
  /\bhow (?:much|many) (?:\w+ of )?([a-z]+) (?:\w+ ){1,4}(?:take|give|inject)\b/,
];

/** A question with no topic of its own. */
export const ELLIPSIS_PATTERN =
  /^(?:how (?:long|much|many|often|hard|fast|far)|what (?:now|next|else|(?:do|should) i do)|(?:(?:it|its|that|this|s|is|still) )*(?:not (?:work|help|stop)\w*|came out))\b/;

/** Opens a question that continues the previous one. */
export const CONTINUATION_PATTERN =
  /^(?:and|but|or|also|then|what about|how about|what if|same|for|y|pero)\b/;
