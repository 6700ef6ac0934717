import {projectPath} from './activityFiles';
import {checkContent} from './gate';
import {readLists} from './lists';
import {outputsOf} from './outputs';
import {fault, type Problem, problemsIn} from './problem';
import {spreadFaults, spreadTable} from './spread';

type Outcome = {
  problems: Problem[];
  table?: string;
  /** The files to write. There are none while anything is wrong. */
  outputs?: Record<string, string>;
};

const NOTHING_THERE = fault(
  'path',
  'There are no activities here.',
  'Name a file or a folder under content/activities.',
);

/** The project's own folder has the empty path. */
const isWithin = (path: string, file: string) =>
  path === '' || `${file}/`.startsWith(`${path}/`);

export function build(root: string): Outcome {
  const {lists, problems: unreadable} = readLists(root);
  if (unreadable.length > 0) {
    return {problems: unreadable};
  }
  const {drafts, problems} = checkContent(root, lists);
  const activities = drafts.map(({activity}) => activity);
  problems.push(
    ...problemsIn('content/activities', 'the spread', spreadFaults(activities)),
  );
  return {
    problems,
    table: spreadTable(activities, {whole: true}),
    outputs: problems.length === 0 ? outputsOf(activities, lists) : undefined,
  };
}

/** A writer's check of some files or folders, against the whole catalogue. */
export function checkPaths(root: string, absolutePaths: string[]): Outcome {
  const {lists, problems: unreadable} = readLists(root);
  if (unreadable.length > 0) {
    return {problems: unreadable};
  }
  const {files, drafts, problems} = checkContent(root, lists);
  const paths = absolutePaths.map(path => projectPath(root, path));
  const isChosen = ({file}: {file: string}) =>
    paths.some(path => isWithin(path, file));
  return {
    problems: paths
      .filter(path => !files.some(file => isWithin(path, file)))
      .flatMap(path => problemsIn(path, undefined, [NOTHING_THERE]))
      .concat(problems.filter(isChosen)),
    table: spreadTable(
      drafts.filter(isChosen).map(({activity}) => activity),
      {whole: false},
    ),
  };
}
