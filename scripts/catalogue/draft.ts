import type {CategoryName} from '../../config/categories';
import type {Activity, Supply} from '../../rules/activity';
import {type Lists, warningsAt} from './lists';
import {fold} from './phrases';
import {type Fault, itemOf, problemsIn} from './problem';
import type {Written} from './schemas';

/** One piece of a writer's text: `key` is "steps" where `field` is "steps 2". */
export type Passage = {
  key: string;
  field: string;
  text: string;
  folded: string;
};

/** An activity as it would ship, with what the checks need to know of its file. */
export type Draft = {
  file: string;
  activity: Activity;
  written: Written;
  passages: Passage[];
};

export const problemsOf = ({file, activity}: Draft, faults: Iterable<Fault>) =>
  problemsIn(file, activity.title, faults);

export const materialIdsOf = (supplies: Supply[]) =>
  supplies.flatMap(supply => [supply.materialId, ...supply.alternatives]);

export const passagesIn = ({passages}: Draft, ...keys: string[]) =>
  passages.filter(({key}) => keys.includes(key));

export const passagesOf = (
  fields: Record<string, string | string[] | null | undefined>,
): Passage[] =>
  Object.entries(fields).flatMap(([key, value]) =>
    [value ?? []].flat().map((text, index) => ({
      key,
      field: Array.isArray(value) ? itemOf(key, index) : key,
      text,
      folded: fold(text),
    })),
  );

function warningsOf({supplies, hazards, ageMin}: Written, lists: Lists) {
  const ofSupplies = materialIdsOf(supplies).flatMap(
    id => lists.materialById.get(id)?.hazards ?? [],
  );
  const ids = [...hazards, ...warningsAt(ageMin, ofSupplies, lists)];
  return lists.warnings.filter(({id}) => ids.includes(id));
}

export function draftOf(
  file: string,
  category: CategoryName,
  written: Written,
  lists: Lists,
): Draft {
  const warnings = warningsOf(written, lists);
  return {
    file,
    written,
    activity: {
      ...written,
      category,
      hazards: warnings.map(({id}) => id),
      safety: warnings.map(({text}) => text).concat(written.safetyNote ?? []),
    },
    passages: passagesOf({
      supplies: written.supplies.map(({label}) => label),
      steps: written.steps,
      easier: written.easier,
      harder: written.harder,
      olderChild: written.olderChild,
      title: written.title,
      summary: written.summary,
      description: written.description,
      benefits: written.benefits,
      say: written.say,
      safetyNote: written.safetyNote,
      keywords: written.keywords,
    }),
  };
}
