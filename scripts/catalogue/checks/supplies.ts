import type {Supply} from '../../../rules/activity';
import {type Draft, materialIdsOf} from '../draft';
import {FILES, type Lists} from '../lists';
import {type Fault, fault, itemOf} from '../problem';

const MOST_REQUIRED = 4;
const SAYS_ADULT_ONLY = /\b(for you only|only (for )?you|adults? only)\b/i;
/** The "or" of "2 or 3 slices" offers nothing else. */
const OFFERS_SWAP = /(?<!\b(?:\d+|one|two|three|four|five) )\bor\b|-free\b/i;

function* faultsOfSupply(
  supply: Supply,
  field: string,
  {written}: Draft,
  lists: Lists,
): Iterable<Fault> {
  for (const id of materialIdsOf([supply])) {
    const material = lists.materialById.get(id);
    if (!material) {
      yield fault(
        field,
        `"${id}" is not a known material.`,
        `Use an id from ${FILES.materials}.`,
      );
    } else if (written.ageMin < material.minAge && !supply.adultOnly) {
      yield fault(
        field,
        `${id} is unsafe below age ${material.minAge}.`,
        'Use something else, or raise ageMin.',
      );
    }
  }
  if (supply.alternatives.includes(supply.materialId)) {
    yield fault(
      field,
      `${supply.materialId} is its own alternative.`,
      'Take it out of alternatives.',
    );
  }
  if (supply.adultOnly && !SAYS_ADULT_ONLY.test(supply.label)) {
    yield fault(
      field,
      'The label does not say that this is adultOnly.',
      'End it with ", for you only".',
    );
  }
  const hasSwap =
    supply.optional ||
    supply.alternatives.length > 0 ||
    OFFERS_SWAP.test(supply.label) ||
    written.safetyNote?.includes('-free');
  if (
    lists.materialById.get(supply.materialId)?.hazards.includes('W-allergy') &&
    !hasSwap
  ) {
    yield fault(
      field,
      `${supply.materialId} can carry an allergen, and has no alternative.`,
      'Add one, or offer a swap in the label, such as "(wheat-free if needed)".',
    );
  }
}

export function* supplyFaults(draft: Draft, lists: Lists): Iterable<Fault> {
  const {supplies} = draft.activity;
  for (const [index, supply] of supplies.entries()) {
    const field = itemOf('supplies', index);
    yield* faultsOfSupply(supply, field, draft, lists);
    if (
      supplies.findIndex(other => other.materialId === supply.materialId) <
      index
    ) {
      yield fault(
        field,
        `${supply.materialId} is listed twice.`,
        'Give the whole amount in one label.',
      );
    }
  }
  const required = supplies.filter(supply => !supply.optional).length;
  if (required > MOST_REQUIRED) {
    yield fault(
      'supplies',
      `${required} supplies are required.`,
      `Require at most ${MOST_REQUIRED}.`,
    );
  }
}
