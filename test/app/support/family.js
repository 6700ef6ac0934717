import {
  activityWhere,
  childAged,
  entryOf,
  familyOf,
  fitsAge,
  goesStepByStep,
} from '../../support/families';

export const ADA = childAged('Ada', 3);
export const BEN = childAged('Benedict', 4);

/** It suits both children, needs supplies, and is played a step at a time. */
export const GAME = activityWhere(
  activity =>
    fitsAge(activity, 3) &&
    fitsAge(activity, 4) &&
    activity.supplies.length > 0 &&
    goesStepByStep(activity),
);

export const ENTRY = entryOf(ADA, GAME, 0, {rating: 4, note: 'Giggled'});
export const ENTRY_LABEL = `${GAME.title}, 4 stars, Giggled`;
export const EDIT_ENTRY = `Edit or delete ${GAME.title}`;

/** Ada is selected, and has played the game today. */
export const FAMILY = familyOf({children: [ADA, BEN], history: [ENTRY]});

export async function everythingIn(storage) {
  const keys = await storage.keys();
  const values = await Promise.all(keys.map(key => storage.load(key)));
  return Object.fromEntries(keys.map((key, at) => [key, values[at]]));
}
