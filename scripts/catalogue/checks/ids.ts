// A family's history and favorites refer to activities by id, for good.
import {idOfFile} from '../activityFiles';
import {type Draft, problemsOf} from '../draft';
import {FILES, type Lists} from '../lists';
import {type Fault, fault, type Problem, problemsIn} from '../problem';

function* idFaults(
  {file, activity: {id}}: Draft,
  drafts: Draft[],
  {retired}: Lists,
): Iterable<Fault> {
  if (id !== idOfFile(file)) {
    yield fault(
      'id',
      `"${id}" is not the name of its file.`,
      'Make the two the same.',
    );
  }
  const twin = drafts.find(
    other => other.activity.id === id && other.file !== file,
  );
  if (twin) {
    yield fault(
      'id',
      `"${id}" is also the id of ${twin.file}.`,
      'Give the newer activity its own id.',
    );
  }
  if (retired.some(entry => entry.id === id)) {
    yield fault(
      'id',
      `"${id}" is retired, and ids are never reused.`,
      'Choose a new id.',
    );
  }
}

export function idProblems(
  files: string[],
  drafts: Draft[],
  lists: Lists,
): Problem[] {
  // By file name, so that an activity with a typing error has not "gone".
  const accountedFor = new Set([
    ...files.map(idOfFile),
    ...lists.retired.map(({id}) => id),
  ]);
  const gone = fault(
    'id',
    'This activity shipped before, and has gone.',
    `Put it back, or list it in ${FILES.retired}.`,
  );
  return [
    ...drafts.flatMap(draft =>
      problemsOf(draft, idFaults(draft, drafts, lists)),
    ),
    ...lists.shipped
      .filter(id => !accountedFor.has(id))
      .flatMap(id => problemsIn(FILES.shipped, id, [gone])),
  ];
}
