import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {FILES} from '../../scripts/catalogue/lists';
import {newProject, withStep} from './project';

let project;
beforeEach(() => {
  project = newProject();
});

const hasWritten = () =>
  existsSync(join(project.root, 'assets')) ||
  project.read(FILES.shipped) !== '';

test('the build prints the spread, fails on a thin slice and writes nothing', () => {
  project.add();
  const {status, stdout} = project.run();
  expect(stdout).toMatch(/All activities +1! +\(400\)/);
  expect(stdout).toContain('All activities: There are 1, and it needs 400.');
  expect(status).toBe(1);
  expect(hasWritten()).toBe(false);
});

test("a writer's check passes whatever the spread and other files", () => {
  project.add();
  project.write('content/activities/move/broken.yaml', 'a: b: c');
  const {status, stdout} = project.run(
    'content/activities/feelings-and-family/',
  );
  expect(stdout).toMatch(/All activities +1 /);
  expect(status).toBe(0);
  expect(hasWritten()).toBe(false);
});

test('a refusal names the file, the activity, the field and the cure', () => {
  const file = project.add(withStep('Tap a balloon.'));
  const {status, stdout} = project.run(file);
  expect(stdout).toContain(
    `${file} (Copy My Face)\n  steps 2: "balloon" is not allowed (Balloons). Use a beach ball or rolled socks.`,
  );
  expect(status).toBe(1);
});

test('the verdict counts the refusals that are shown', () => {
  const {stdout} = project.run(project.add({hazards: ['W-lava', 'W-lava']}));
  expect(stdout).toContain('Problems to fix: 1.');
});

test("a check of the project's own folder finds its activities", () => {
  project.add(withStep('Tap a balloon.'));
  const {stdout} = project.run('.');
  expect(stdout).toContain('"balloon" is not allowed');
  expect(stdout).not.toContain('There are no activities here.');
});

test('a mistyped path is not a pass', () => {
  project.add();
  const {status, stdout} = project.run('content/activities/feelings');
  expect(stdout).toContain('There are no activities here.');
  expect(status).toBe(1);
});

test('nothing passes while a word list is unreadable', () => {
  project.write(FILES.hazards, '- topic: Balloons\n  rule: []\n');
  const {status, stdout} = project.run(project.add());
  expect(stdout).toContain(FILES.hazards);
  expect(stdout).toContain('There is no such field.');
  expect(status).toBe(1);
});
