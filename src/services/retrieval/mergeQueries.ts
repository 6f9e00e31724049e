import { difference, intersection, union } from 'es-toolkit';
import { findTriageTargets, type Query } from './analyzeQuestion';
import { AGE_WORDS, type DetectedAge } from './detectAge';
import { extractPairs, splitFeature } from './extractTerms';
import { stemWord } from './tokenize';

const STATE_WORDS = [
  'apnea',
  'dyspnea',
  'breathe',
  'gasp',
  'unconscious',
  'faint',
  'collapse',
  'limp',
  'floppy',
];

function listAgeTerms(): string[] {
  return [...Object.values(AGE_WORDS), 'toddler', 'teenager'].map(stemWord);
}

/** Also replaces the age words, so that "baby" no longer draws an adult's question to a baby's guide. */
export function applyAge(query: Query, age: DetectedAge | null): Query {
  if (!age || age.group === query.age?.group) {
    return { ...query, age: age ?? query.age };
  }
  const ageTerms = listAgeTerms();
  const ageTerm = stemWord(AGE_WORDS[age.group]);
  const otherTerms = difference(query.terms, ageTerms);
  const replaceAgeFeatures = (features: string[]) => [
    ...features.filter(
      feature => intersection(splitFeature(feature), ageTerms).length === 0,
    ),
    ...intersection(otherTerms, features).flatMap(term =>
      extractPairs([term, ageTerm]),
    ),
    ageTerm,
  ];
  return {
    ...query,
    age,
    terms: [...otherTerms, ageTerm],
    guideFeatures: replaceAgeFeatures(query.guideFeatures),
    sectionFeatures: replaceAgeFeatures(query.sectionFeatures),
  };
}

/** Joins a new state to the known cause: "he is choking", then "he passed out". Empty with no new state. */
export function findUpdatedTriageTargets(
  topic: Query,
  followUp: Query,
): string[] {
  const stateTerms = STATE_WORDS.map(stemWord);
  return intersection(followUp.terms, stateTerms).length > 0
    ? findTriageTargets([
        ...difference(topic.terms, stateTerms),
        ...followUp.terms,
      ])
    : [];
}

/** The topic chooses the guide; the follow-up chooses the section, unless it only changes the age. */
export function mergeQueries(topic: Query, followUp: Query): Query {
  const isAgeOnly = difference(followUp.terms, listAgeTerms()).length === 0;
  const updatedTargets = findUpdatedTriageTargets(topic, followUp);
  const merged = {
    ...(followUp.age && isAgeOnly ? topic : followUp),
    age: topic.age,
    terms: union(topic.terms, followUp.terms),
    pairs: topic.pairs,
    guideFeatures: topic.guideFeatures,
    roles: union(topic.roles, followUp.roles),
    isAboutAnimal: topic.isAboutAnimal || followUp.isAboutAnimal,
    triageTargets:
      updatedTargets.length > 0 ? updatedTargets : topic.triageTargets,
  };
  return applyAge(merged, followUp.age);
}
