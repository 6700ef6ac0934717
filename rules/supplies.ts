import {groupBy} from '../utils/lists';
import type {Activity, Supply} from './activity';

export const needsNothing = (activity: Activity) =>
  activity.supplies.every(supply => supply.optional);

/** The material that the home would use: the supply's own, or else an alternative. */
export const ownedMaterial = (supply: Supply, owned: ReadonlySet<string>) =>
  owned.has(supply.materialId)
    ? supply.materialId
    : supply.alternatives.find(id => owned.has(id));

/** The required supplies that nothing in the home can stand in for. */
export const missingSupplies = (
  activity: Activity,
  owned: ReadonlySet<string>,
) =>
  activity.supplies.filter(
    supply => !supply.optional && !ownedMaterial(supply, owned),
  );

/** The one material that stands between the home and this activity, if it is only one. */
export function oneThingShort(
  activity: Activity,
  owned: ReadonlySet<string>,
): string | null {
  const ids = missingSupplies(activity, owned).map(supply => supply.materialId);
  return new Set(ids).size === 1 ? ids[0] : null;
}

/** One line for each material that several activities call for, required ones first. */
export function combinedSupplies(activities: readonly Activity[]): Supply[] {
  const all = activities.flatMap(activity => activity.supplies);
  return [...groupBy(all, supply => supply.materialId)]
    .map(([materialId, uses]) => ({
      materialId,
      label: [...new Set(uses.map(use => use.label))].join(' + '),
      optional: uses.every(use => use.optional),
      alternatives: uses[0].alternatives.filter(id =>
        uses.every(use => use.alternatives.includes(id)),
      ),
    }))
    .sort((a, b) => Number(a.optional) - Number(b.optional));
}
