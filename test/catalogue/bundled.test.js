import {cpSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {FILES} from '../../scripts/catalogue/lists';
import {newProject, REPOSITORY} from './project';

const GENERATED = [
  'assets/catalogue/activities.json',
  'assets/catalogue/materials.json',
  FILES.shipped,
];

// Git may check text out with Windows line endings.
const committed = file =>
  readFileSync(join(REPOSITORY, file), 'utf8').replaceAll('\r\n', '\n');

test('the content passes, and `npm run catalogue` has been run since it changed', () => {
  const project = newProject();
  cpSync(join(REPOSITORY, 'content'), join(project.root, 'content'), {
    recursive: true,
  });
  expect(project.run().stdout).toContain('No problems.');
  const stale = GENERATED.filter(
    file => project.read(file) !== committed(file),
  );
  expect(stale).toEqual([]);
});
