/* global afterAll */
import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join, resolve} from 'node:path';
import {stringify} from 'yaml';
import {readActivities} from '../../scripts/catalogue/activityFiles';
import {checkActivity} from '../../scripts/catalogue/gate';
import {FILES, readLists} from '../../scripts/catalogue/lists';

export const REPOSITORY = resolve(__dirname, '../..');
export const {lists} = readLists(REPOSITORY);

/** Passes the gate at any `ageMin`, so a test need change only one thing. */
export const GOOD = {
  id: 'copy-my-face',
  title: 'Copy My Face',
  emoji: '😀',
  summary: 'Make a funny face and watch it come back to you.',
  description:
    'You make a face and your child tries it too. Each round gets sillier.',
  ageMin: 3,
  ageMax: 7,
  durationMin: 5,
  setupMin: 0,
  difficulty: 'easy',
  setting: 'either',
  playersMin: 2,
  playersMax: 4,
  mess: 'low',
  adult: 'joins',
  moments: [],
  skills: ['Playing together', 'Memory'],
  benefits: [
    'Trading faces is a first way to play as a pair.',
    'Holding a face in mind builds memory.',
  ],
  supplies: [],
  hazards: [],
  safetyNote: 'Leave a gap so that heads do not bump.',
  steps: [
    'Face your child and puff out your cheeks.',
    'Wait for them to try the same face.',
    'End with the biggest smile you both can make.',
  ],
  say: ['Big cheeks!', 'Your turn.'],
  easier: 'Make the same face each time.',
  harder: 'Make two faces in a row.',
  olderChild: null,
  keywords: ['funny faces', 'copycat', 'mimic'],
};

export const lineOf = ({field, what, cure}) => `${field}: ${what} ${cure}`;

export const withStep = (step, changes) => ({
  steps: [GOOD.steps[0], step, GOOD.steps[2]],
  ...changes,
});

export const supply = (materialId, changes) => ({
  materialId,
  label: 'One or two',
  ...changes,
});

const scratch = fs.mkdtempSync(join(tmpdir(), 'catalogue-'));
afterAll(() => fs.rmSync(scratch, {recursive: true}));

/** A project with the real word lists and materials, and no activities yet. */
export function newProject() {
  const root = fs.realpathSync(fs.mkdtempSync(join(scratch, 'project-')));
  const read = file => fs.readFileSync(join(root, file), 'utf8');
  function write(file, content) {
    fs.mkdirSync(dirname(join(root, file)), {recursive: true});
    fs.writeFileSync(join(root, file), content);
    return file;
  }
  function add(changes, folder = 'feelings-and-family') {
    const activity = {...GOOD, ...changes};
    return write(
      `content/activities/${folder}/${activity.id}.yaml`,
      stringify(activity),
    );
  }
  function run(...paths) {
    const command = [
      'node_modules/tsx/dist/cli.mjs',
      'scripts/catalogue/main.ts',
    ].map(file => join(REPOSITORY, file));
    return spawnSync(process.execPath, [...command, ...paths], {
      cwd: root,
      env: {...process.env, INIT_CWD: root},
      encoding: 'utf8',
    });
  }

  fs.mkdirSync(join(root, 'content/activities'), {recursive: true});
  for (const file of Object.values(FILES)) {
    fs.copyFileSync(join(REPOSITORY, file), join(root, file));
  }
  write(FILES.shipped, '');
  write(FILES.retired, '');
  return {root, read, write, add, run};
}

const project = newProject();

/** What the gate says of the good activity, once it has these changes. */
export function refusalsOf(changes) {
  const file = project.add(changes);
  const {drafts, problems} = readActivities(project.root, lists);
  fs.rmSync(join(project.root, file));
  return [...problems, ...drafts.flatMap(draft => checkActivity(draft, lists))]
    .map(lineOf)
    .join('\n');
}
