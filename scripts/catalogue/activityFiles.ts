import {readdirSync} from 'node:fs';
import {join, posix, relative, sep} from 'node:path';
import {CATEGORY_NAMES} from '../../config/categories';
import {type Draft, draftOf} from './draft';
import type {Lists} from './lists';
import {fault, type Problem, problemsIn} from './problem';
import {activityFile} from './schemas';
import {readYaml} from './yamlFile';

const FOLDER = 'content/activities';

/** What file managers and editors leave lying around. */
const LITTER = /^[.~]|~$|^(Thumbs\.db|desktop\.ini)$/;

const folderOf = (category: string) =>
  category.toLowerCase().replaceAll(' ', '-');

const MISPLACED = fault(
  'file',
  "This is not a .yaml file in a category's folder.",
  `Name it <id>.yaml, in one of: ${CATEGORY_NAMES.map(folderOf).join(', ')}.`,
);

export const idOfFile = (file: string) => posix.parse(file).name;

/** From the project's root, with forward slashes on every system. */
export const projectPath = (root: string, path: string) =>
  relative(root, path).replaceAll(sep, '/');

export function readActivities(root: string, lists: Lists) {
  const files = readdirSync(join(root, FOLDER), {
    recursive: true,
    withFileTypes: true,
  })
    .filter(entry => !entry.isDirectory() && !LITTER.test(entry.name))
    .map(entry => projectPath(root, join(entry.parentPath, entry.name)))
    .sort();
  const drafts: Draft[] = [];
  const problems: Problem[] = [];
  for (const file of files) {
    const id = idOfFile(file);
    const category = CATEGORY_NAMES.find(
      name => file === `${FOLDER}/${folderOf(name)}/${id}.yaml`,
    );
    if (!category) {
      problems.push(...problemsIn(file, id, [MISPLACED]));
      continue;
    }
    const {value, faults} = readYaml(join(root, file), activityFile);
    problems.push(...problemsIn(file, id, faults));
    if (value) {
      drafts.push(draftOf(file, category, value, lists));
    }
  }
  return {files, drafts, problems};
}
