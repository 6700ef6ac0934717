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

const servesAll = (id: string, supplies: readonly Supply[]) =>
  supplies.every(
    supply => supply.materialId === id || supply.alternatives.includes(id),
  );

/** The one material that stands between the home and this activity, if it is only one. */
export function oneThingShort(
  activity: Activity,
  owned: ReadonlySet<string>,
): string | null {
  const missing = missingSupplies(activity, owned);
  if (missing.length === 0) {
    return null;
  }
  const {materialId, alternatives} = missing[0];
  return (
    [materialId, ...alternatives].find(id => servesAll(id, missing)) ?? null
  );
}

function combine(uses: readonly Supply[]): Supply {
  const required = uses.filter(use => !use.optional);
  const optional = required.length === 0;
  const needs = optional ? uses : required;
  return {
    materialId: uses[0].materialId,
    label: [...new Set(uses.map(use => use.label))].join(' + '),
    optional,
    alternatives: needs[0].alternatives.filter(id => servesAll(id, needs)),
  };
}

/** One line for each material that the activities call for, required ones first. */
export function combinedSupplies(activities: readonly Activity[]): Supply[] {
  const all = activities.flatMap(activity => activity.supplies);
  return [...groupBy(all, supply => supply.materialId).values()]
    .map(combine)
    .sort((a, b) => Number(a.optional) - Number(b.optional));
}
