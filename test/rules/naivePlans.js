// The rules of a plan, stated one by one, and a search that tries everything.

export const minutesOf = plan =>
  plan.reduce((sum, one) => sum + one.setupMin + one.durationMin, 0);

export const isFull = (plan, minutes) =>
  plan.length >= 2 && minutesOf(plan) * 4 >= minutes * 3;

export const mostOfOneCategory = plan =>
  Math.max(
    0,
    ...plan.map(a => plan.filter(b => a.category === b.category).length),
  );

const isFor = moment => one => one.moments.includes(moment);

const RULES = {
  'five at most': plan => plan.length <= 5,
  'no repeats': plan => new Set(plan).size === plan.length,
  'never overruns': (plan, {minutes}) => minutesOf(plan) <= minutes,
  'one messy at most': plan =>
    plan.filter(one => one.mess !== 'low').length < 2,
  varied: plan => mostOfOneCategory(plan) <= 2,
  'indoors or outdoors': plan =>
    !plan.some(one => one.setting === 'indoor') ||
    !plan.some(one => one.setting === 'outdoor'),
  'no outing or walk': plan =>
    !plan.some(one => one.long === 'outing' || one.hazards.includes('W-road')),
  'nothing that waits on the weather': plan => !plan.some(one => one.weather),
  'no bath unless chosen': (plan, {moment}) =>
    moment === 'bath' || !plan.some(isFor('bath')),
  'no car game unless it is for the chosen moment': (plan, {moment}) =>
    plan.filter(isFor('car')).every(isFor(moment)),
};

export const brokenRules = (plan, request) =>
  Object.keys(RULES).filter(name => !RULES[name](plan, request));

/** Burning energy comes first, and winding down last. */
export function isLivelyFirst(plan) {
  const isCalm = one => isFor('bedtime')(one) || isFor('lying-down')(one);
  const pace = one => (isFor('energy')(one) ? 'L' : isCalm(one) ? 'C' : '-');
  return /^L*-*C*$/.test(plan.map(pace).join(''));
}

/** Every lawful plan that adds some of `others` to `kept`. */
export const everyPlan = (kept, others, request) =>
  others.flatMap((next, at) => {
    const plan = [...kept, next];
    return brokenRules(plan, request).length > 0
      ? []
      : [plan, ...everyPlan(plan, others.slice(at + 1), request)];
  });
