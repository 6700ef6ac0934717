import {type Draft, materialIdsOf, passagesIn} from '../draft';
import {type Lists, warningsAt} from '../lists';
import {scanMaterials, type WordFault, wordFault} from '../scan';
import {isHandledByChild} from './doer';

const VARIATIONS = ['easier', 'harder', 'olderChild'];

type Mention = ReturnType<typeof scanMaterials>[number];

/** A variation may bring in something more, if that is safe at `ageMin`. */
function* unsupplied(
  mention: Mention,
  {activity}: Draft,
  lists: Lists,
): Iterable<WordFault> {
  const {ageMin, hazards} = activity;
  const material = lists.materialById.get(mention.materials[0]);
  if (!material) {
    yield wordFault(
      mention,
      'is not on the list of materials.',
      'Use something from content/materials.yaml.',
    );
  } else if (!VARIATIONS.includes(mention.passage.key)) {
    yield wordFault(
      mention,
      'is missing from the supplies.',
      `Add ${material.id} to them, or reword this.`,
    );
  } else if (ageMin < material.minAge) {
    yield wordFault(
      mention,
      `is unsafe below age ${material.minAge}, in a variation too.`,
      'Leave it out, or raise ageMin.',
    );
  } else if (
    warningsAt(ageMin, material.hazards, lists).some(
      id => !hazards.includes(id),
    )
  ) {
    yield wordFault(
      mention,
      'comes without its warning.',
      `Add ${material.id} as an optional supply.`,
    );
  }
}

/** Checks the things that the text names against the supplies. */
export function* mentionFaults(
  draft: Draft,
  lists: Lists,
): Iterable<WordFault> {
  const passages = passagesIn(draft, 'supplies', 'steps', ...VARIATIONS);
  for (const mention of scanMaterials(passages, lists)) {
    const supplies = draft.activity.supplies.filter(supply =>
      materialIdsOf([supply]).some(id => mention.materials.includes(id)),
    );
    if (supplies.length === 0) {
      yield* unsupplied(mention, draft, lists);
    } else if (
      supplies.every(supply => supply.adultOnly) &&
      isHandledByChild(mention)
    ) {
      yield wordFault(
        mention,
        'is adultOnly, but a child handles it here.',
        'Give this part to the adult.',
        false,
      );
    }
  }
}
