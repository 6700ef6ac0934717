import type {Activity} from '../activity';
import type {Condition} from './conditions';
import type {SearchScope} from './search';
import {ABOUT, type Scores} from './topics';

/** A query's wishes, with each topic scored against the catalogue. */
type Criteria = {
  topics: Scores[];
  without: Scores[];
  hints: Scores[];
  conditions: Condition[];
  /** Whether a passing mention of a topic is enough, when there is nothing better. */
  acceptsMentions: boolean;
  /** Whether activities for other ages are dropped, when some fit. */
  onlyFitting: boolean;
};

type Candidate = {
  activity: Activity;
  position: number;
  fits: boolean;
  score: number;
};

const GROUP_SIZE = 8;
/** Few enough that the game asked for is still among the first three. */
const NEXT_BEST = 2;
/** A match scoring less than this share of the best is a different thing. */
const SHARE_OF_BEST = 0.55;
const WEIGHT = {
  condition: 0.4,
  hint: 0.2,
  outdoorOnly: -0.03,
  supply: -0.01,
  spread: 0.02,
};
/** Its multiples scatter evenly, so that neighbors in the catalogue don't tie together. */
const GOLDEN_RATIO = 0.618034;

const isFitting = ({fits}: Candidate) => fits;

/** Adds the topics up, the rarer ones counting for more. */
function relevanceOf(topics: readonly Scores[], total: number): Scores {
  const relevance = new Map<number, number>();
  for (const scores of topics) {
    const weight = 1 + Math.log(total / scores.size) / 4;
    scores.forEach((score, position) =>
      relevance.set(position, (relevance.get(position) ?? 0) + score * weight),
    );
  }
  return relevance;
}

function nearTheBest(candidates: Candidate[]): Candidate[] {
  const best = candidates.reduce((most, {score}) => Math.max(most, score), 0);
  return candidates.filter(({score}) => score >= best * SHARE_OF_BEST);
}

/** Applies each soft condition that leaves something, and something for the child. */
function narrow(all: Candidate[], conditions: readonly Condition[]) {
  let candidates = all;
  const someFit = all.some(isFitting);
  const kept = conditions.filter(({firm, degree}) => {
    const left = firm
      ? candidates
      : candidates.filter(({activity}) => degree(activity) > 0);
    const holds = left.some(({fits}) => fits || !someFit);
    candidates = holds ? left : candidates;
    return holds;
  });
  return {candidates, kept};
}

/** Between equals: what can start here and now, and a spread over the catalogue. */
function bonusOf(
  {activity, position}: Candidate,
  conditions: readonly Condition[],
  hints: readonly Scores[],
) {
  let bonus =
    (activity.setting === 'outdoor' ? WEIGHT.outdoorOnly : 0) +
    WEIGHT.supply * activity.supplies.length +
    WEIGHT.spread * ((position * GOLDEN_RATIO) % 1);
  for (let i = 0; i < conditions.length; i++) {
    bonus += WEIGHT.condition * conditions[i].degree(activity);
  }
  for (let i = 0; i < hints.length; i++) {
    const score = hints[i].get(position) ?? 0;
    bonus += score >= ABOUT ? WEIGHT.hint * score : 0;
  }
  return bonus;
}

const byRank = (a: Candidate, b: Candidate) =>
  +b.fits - +a.fits || b.score - a.score;

/** The first few in order, without sorting them all. */
function leaders(candidates: readonly Candidate[]): Candidate[] {
  const top: Candidate[] = [];
  candidates.forEach(candidate => {
    if (top.length < GROUP_SIZE || byRank(candidate, top[GROUP_SIZE - 1]) < 0) {
      const at = top.findIndex(other => byRank(candidate, other) < 0);
      top.splice(at < 0 ? top.length : at, 0, candidate);
      top.splice(GROUP_SIZE);
    }
  });
  return top;
}

/** The positions of the closest activities, and the conditions that they all meet. */
export function rank(
  activities: readonly Activity[],
  criteria: Criteria,
  scope: SearchScope,
  exact: readonly Activity[],
) {
  const {topics, without, hints, conditions} = criteria;
  const firm = conditions.filter(condition => condition.firm);

  /** Adds an activity to `found` if nothing rules it out. */
  function consider(found: Candidate[], position: number, score: number) {
    const activity = activities[position];
    if (
      firm.every(({degree}) => degree(activity) > 0) &&
      without.every(scores => !scores.has(position)) &&
      scope.allowed(activity)
    ) {
      found.push({activity, position, fits: scope.fits(activity), score});
    }
  }

  /** Those among the scored activities, or else among all of them. */
  function candidatesOf(relevance?: Scores): Candidate[] {
    const found: Candidate[] = [];
    if (relevance) {
      relevance.forEach((score, position) => consider(found, position, score));
    } else {
      activities.forEach((_, position) => consider(found, position, 0));
    }
    return criteria.onlyFitting && found.some(isFitting)
      ? found.filter(isFitting)
      : found;
  }

  function shortlist(): Candidate[] {
    const onTopic = candidatesOf(relevanceOf(topics, activities.length));
    const isAbout = ({position}: Candidate) =>
      topics.some(scores => (scores.get(position) ?? 0) >= ABOUT);
    if (onTopic.some(isAbout)) {
      const best = nearTheBest(onTopic);
      // When the best are all for other ages, the child gets the next best.
      return best.some(isFitting)
        ? best
        : best.concat(
            leaders(onTopic.filter(isFitting).filter(isAbout)).slice(
              0,
              NEXT_BEST,
            ),
          );
    }
    if (conditions.length + without.length > 0) {
      return candidatesOf();
    }
    return criteria.acceptsMentions ? nearTheBest(onTopic) : [];
  }

  const {candidates, kept} = narrow(shortlist(), conditions);
  const fresh = candidates.filter(({activity}) => !exact.includes(activity));
  fresh.forEach(candidate => {
    candidate.score += bonusOf(candidate, kept, hints);
  });
  return {
    positions: leaders(fresh).map(({position}) => position),
    conditions: kept,
  };
}
