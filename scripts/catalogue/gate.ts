import {readActivities} from './activityFiles';
import {abilityFaults} from './checks/abilities';
import {duplicateProblems} from './checks/duplicates';
import {applyExceptions} from './checks/exceptions';
import {factFaults} from './checks/facts';
import {hazardFaults} from './checks/hazards';
import {idProblems} from './checks/ids';
import {listProblems} from './checks/lists';
import {mentionFaults} from './checks/mentions';
import {momentFaults} from './checks/moments';
import {supplyFaults} from './checks/supplies';
import {warningFaults} from './checks/warnings';
import {wordingFaults} from './checks/wording';
import {type Draft, problemsOf} from './draft';
import type {Lists} from './lists';

/** Every check that looks at one activity alone. */
export const checkActivity = (draft: Draft, lists: Lists) =>
  problemsOf(draft, [
    ...applyExceptions(draft, lists, [
      ...hazardFaults(draft, lists),
      ...mentionFaults(draft, lists),
      ...abilityFaults(draft, lists),
    ]),
    ...supplyFaults(draft, lists),
    ...warningFaults(draft, lists),
    ...momentFaults(draft.activity),
    ...factFaults(draft.activity),
    ...wordingFaults(draft),
  ]);

/** Every check but the spread. */
export function checkContent(root: string, lists: Lists) {
  const {files, drafts, problems} = readActivities(root, lists);
  return {
    files,
    drafts,
    problems: [
      ...problems,
      ...drafts.flatMap(draft => checkActivity(draft, lists)),
      ...duplicateProblems(drafts),
      ...idProblems(files, drafts, lists),
      ...listProblems(drafts, lists),
    ],
  };
}
