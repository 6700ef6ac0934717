// `npm run catalogue` builds the catalogue. With paths, it only checks them.
import {mkdirSync, writeFileSync} from 'node:fs';
import {dirname, resolve} from 'node:path';
import {build, checkPaths} from './commands';
import {reportOf} from './problem';

// npm runs a script in the project's root, and keeps the caller's folder in INIT_CWD.
const root = process.cwd();
const paths = process.argv
  .slice(2)
  .map(path => resolve(process.env.INIT_CWD ?? root, path));

const {
  problems,
  table,
  outputs = {},
} = paths.length > 0 ? checkPaths(root, paths) : build(root);

console.log([table ?? [], reportOf(problems)].flat().join('\n\n'));

for (const [file, text] of Object.entries(outputs)) {
  mkdirSync(dirname(file), {recursive: true});
  writeFileSync(file, text);
  console.log(`Wrote ${file}`);
}
process.exitCode = problems.length > 0 ? 1 : 0;
