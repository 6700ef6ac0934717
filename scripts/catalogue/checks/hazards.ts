import {
  type Draft,
  materialIdsOf,
  type Passage,
  passagesIn,
  passagesOf,
} from '../draft';
import {type Lists, warningsAt} from '../lists';
import {type Hit, namesAnyOf, scan, type WordFault, wordFault} from '../scan';
import type {WordRule} from '../schemas';
import {isLeftToAdult} from './doer';

/** What a rule's `when` and `unless` are looked for in. */
function circumstancesOf(draft: Draft): Passage[] {
  const {supplies, hazards, moments, setting} = draft.activity;
  const labels = [
    ...materialIdsOf(supplies).map(id => `${id} supply`),
    ...moments.map(moment => `${moment} moment`),
    `${setting} setting`,
    ...hazards,
  ];
  return [...passagesIn(draft, 'supplies', 'steps'), ...passagesOf({labels})];
}

/** An innocent phrase meets no condition: a pretend oven bakes nothing. */
const applies = (
  {when, unless, belowAge = Infinity}: WordRule,
  ageMin: number,
  circumstances: Passage[],
  lists: Lists,
) =>
  ageMin < belowAge &&
  (!when || scan(circumstances, when, lists).length > 0) &&
  scan(circumstances, unless, lists).length === 0;

function* breaches(
  hit: Hit,
  rule: WordRule,
  {activity}: Draft,
  lists: Lists,
): Iterable<WordFault> {
  const {ageMin, hazards, supplies} = activity;
  const excusable = !rule.neverExcused && hit.passage.key !== 'supplies';
  const breach = (what: string, cure: string) =>
    wordFault(hit, `${what} (${rule.topic}).`, cure, excusable);

  if (rule.ban) {
    yield breach('is not allowed', rule.ban);
  }
  const adultOnly = materialIdsOf(supplies.filter(supply => supply.adultOnly));
  if (ageMin < (rule.minAge ?? 0) && !namesAnyOf(hit.word, adultOnly, lists)) {
    yield breach(
      `is unsafe below age ${rule.minAge}`,
      'Leave it out, or raise ageMin.',
    );
  }
  const missing = warningsAt(ageMin, rule.warnings, lists).filter(
    id => !hazards.includes(id),
  );
  if (missing.length > 0) {
    yield breach('needs a warning', `Add ${missing.join(' and ')} to hazards.`);
  }
  if (rule.adult && !isLeftToAdult(hit)) {
    yield breach(
      'is for the adult alone',
      'Keep it from the child, and say "yourself" where it is used.',
    );
  }
}

export function hazardFaults(draft: Draft, lists: Lists): WordFault[] {
  const circumstances = circumstancesOf(draft);
  return [...lists.hazards, ...lists.forbidden]
    .filter(rule => applies(rule, draft.activity.ageMin, circumstances, lists))
    .flatMap(rule =>
      scan(draft.passages, rule.words, lists).flatMap(hit => [
        ...breaches(hit, rule, draft, lists),
      ]),
    );
}
