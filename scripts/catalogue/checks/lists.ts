import type {Material} from '../../../rules/activity';
import {type Draft, materialIdsOf, passagesOf} from '../draft';
import {FILES, type Lists, warningsAt} from '../lists';
import {type Fault, fault, type Problem, problemsIn} from '../problem';
import {scan, wordFault} from '../scan';
import {unknownWarnings} from './warnings';

const MOST_MATERIALS = 90;

/** Holds a material, under each of its names, to the hazard rules. */
function* laxFaults(
  {id, label, aka, hazards, minAge}: Material,
  lists: Lists,
): Iterable<Fault> {
  const names = passagesOf({label, aka, id});
  // A rule with a condition is about how a thing is used.
  const rules = lists.hazards.filter(
    ({when, unless, belowAge = Infinity}) =>
      !when && !unless && minAge < belowAge,
  );
  for (const rule of rules) {
    const [hit] = scan(names, rule.words, lists);
    if (!hit) {
      continue;
    }
    if (rule.ban) {
      yield wordFault(
        hit,
        `is not allowed (${rule.topic}).`,
        'Remove it from the materials.',
      );
    }
    if (minAge < (rule.minAge ?? 0)) {
      yield fault(
        'minAge',
        `"${hit.word}" is unsafe at ${minAge} (${rule.topic}).`,
        `Raise it to ${rule.minAge}.`,
      );
    }
    for (const warning of warningsAt(minAge, rule.warnings, lists)) {
      if (!hazards.includes(warning)) {
        yield fault(
          'hazards',
          `"${hit.word}" needs a warning (${rule.topic}).`,
          `Add ${warning}.`,
        );
      }
    }
  }
}

function* materialFaults(
  material: Material,
  used: Set<string>,
  lists: Lists,
): Iterable<Fault> {
  const {id, hazards} = material;
  yield* laxFaults(material, lists);
  yield* unknownWarnings('hazards', hazards, lists);
  if (lists.materialById.get(id) !== material) {
    yield fault('id', `"${id}" is listed twice.`, 'Keep one.');
  }
  if (!used.has(id)) {
    yield fault(
      'id',
      `No activity uses "${id}".`,
      'Use it in one, or remove it.',
    );
  }
  if (!lists.materialWords.some(({materials}) => materials.includes(id))) {
    yield fault(
      'id',
      `No word stands for "${id}".`,
      `Add what steps call it to ${FILES.materialWords}.`,
    );
  }
}

function* sizeFaults({materials: {length}}: Lists): Iterable<Fault> {
  if (length > MOST_MATERIALS) {
    yield fault(
      'file',
      `There are ${length} materials.`,
      `Keep it to ${MOST_MATERIALS} things that ordinary homes have.`,
    );
  }
}

const unknownMaterials = ({materialWords, materialById}: Lists) =>
  [...new Set(materialWords.flatMap(({materials}) => materials))]
    .filter(id => !materialById.has(id))
    .map(id =>
      fault(
        'materials',
        `"${id}" is not a known material.`,
        `Remove it here, or add it to ${FILES.materials}.`,
      ),
    );

/** Checks the lists themselves: a slip in one would silently weaken the gate. */
export function listProblems(drafts: Draft[], lists: Lists): Problem[] {
  const used = new Set(
    drafts.flatMap(({activity}) => materialIdsOf(activity.supplies)),
  );
  return [
    ...problemsIn(FILES.materials, undefined, sizeFaults(lists)),
    ...lists.materials.flatMap(material =>
      problemsIn(
        FILES.materials,
        material.label,
        materialFaults(material, used, lists),
      ),
    ),
    ...problemsIn(FILES.materialWords, undefined, unknownMaterials(lists)),
    ...(['hazards', 'forbidden'] as const).flatMap(name =>
      lists[name].flatMap(({topic, warnings}) =>
        problemsIn(
          FILES[name],
          topic,
          unknownWarnings('warnings', warnings, lists),
        ),
      ),
    ),
  ];
}
