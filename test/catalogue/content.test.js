import {Buffer} from 'node:buffer';
import {stringify} from 'yaml';
import {checkContent} from '../../scripts/catalogue/gate';
import {FILES, readLists} from '../../scripts/catalogue/lists';
import {outputsOf} from '../../scripts/catalogue/outputs';
import {GOOD, lineOf, lists, newProject, supply} from './project';

const FILE = 'content/activities/feelings-and-family/copy-my-face.yaml';
const OTHER = {
  id: 'slow-clap',
  title: 'Slow Clap',
  summary: 'Clap slowly.',
  description: 'You clap. They clap.',
  benefits: ['It takes two.', 'It builds memory.'],
  steps: ['Clap once for your child.', 'Speed up bit by bit.', 'Stop dead.'],
  easier: 'Clap once.',
  harder: 'Clap twice.',
};

let project;
beforeEach(() => {
  project = newProject();
});

const check = changedLists =>
  checkContent(project.root, {...lists, ...changedLists});

const refusalsIn = (file, changedLists) =>
  check(changedLists)
    .problems.filter(problem => problem.file === file)
    .map(lineOf)
    .join('\n');

describe('files', () => {
  const typed = {
    ...GOOD,
    say: ["It's you!", 'Look: me!'],
    easier: 'Just say "boo" each time.',
  };
  const curled = stringify(typed)
    .replace(/"([^"]*)"/g, '“$1”')
    .replaceAll("'", '’')
    .replaceAll('\n', '\r\n');

  test.each([
    ['UTF-8 with a BOM', `\ufeff${curled}`],
    ['UTF-16', Buffer.from(`\ufeff${curled}`, 'utf16le')],
    ['no-break spaces', curled.replaceAll(' ', '\u00a0')],
    [
      'straight quotes',
      stringify(typed).replace(typed.easier, '"Just say “boo” each time."'),
    ],
  ])('reads curly quotes amid %s', (_name, content) => {
    project.write(FILE, content);
    expect(refusalsIn(FILE)).toBe('');
    expect(check().drafts[0].activity).toMatchObject(typed);
  });

  test.each([
    ['id: a\nsummary: Say: boo\n', /^line 2: This is not valid YAML.*quotes/],
    ['id: a\nid: b\n', /^line 2: This is not valid YAML/],
    ['id: *gasp*\n', /This is not valid YAML/],
    ['steps:\n  - Say: boo\n', /steps 1: .* Put double quotes around/],
    ['', /^file: This is empty/],
    [Buffer.from('é', 'latin1'), /^file: .* Save it as plain text, in UTF-8/],
  ])('explains %j, and goes on to other files', (content, refusal) => {
    project.write(FILE, content);
    const other = project.add({...OTHER, ageMax: 2});
    expect(refusalsIn(FILE)).toMatch(refusal);
    expect(refusalsIn(other)).toContain('ageMax: It is below ageMin');
  });

  test.each(['move/a.yml', 'move/a.yaml.txt', 'games/a.yaml', 'a.yaml'])(
    'refuses the misplaced %s',
    path => {
      const file = project.write(`content/activities/${path}`, stringify(GOOD));
      expect(refusalsIn(file)).toContain(
        "not a .yaml file in a category's folder",
      );
    },
  );

  test.each(['.DS_Store', 'Thumbs.db', '~$a.yaml'])('ignores %s', name => {
    project.write(`content/activities/move/${name}`, 'litter');
    expect(check().files).toEqual([]);
  });
});

describe('duplicates', () => {
  test('short sentences and safety lines may be shared', () => {
    project.add();
    expect(refusalsIn(project.add(OTHER))).toBe('');
  });

  test.each([
    [/^title: .* is also in/, {title: 'copy my face!'}],
    [/" is also in/, {harder: 'Wait for them, to try the SAME face!'}],
    [
      /^steps: This is nearly the same game/,
      {
        steps: [
          'Face your little pirate, growl, and puff out both cheeks.',
          'Wait while they try the same fierce look.',
          'End the voyage with the biggest pirate smile.',
        ],
      },
    ],
  ])('refuses both sides with %s', (refusal, changes) => {
    project.add();
    const other = project.add({...OTHER, ...changes});
    expect(refusalsIn(other)).toMatch(refusal);
    expect(refusalsIn(other)).toContain(FILE);
    expect(refusalsIn(FILE)).toContain(other);
  });
});

describe('ids', () => {
  const shipped = [GOOD.id];
  const retired = [{id: GOOD.id, reason: 'It flopped.'}];

  test('match the name of their file', () => {
    project.write(FILE, stringify({...GOOD, id: 'faces'}));
    expect(refusalsIn(FILE)).toContain('is not the name of its file');
  });

  test('are unique across categories', () => {
    project.add();
    project.add({...OTHER, id: GOOD.id}, 'move');
    expect(refusalsIn(FILE)).toContain('is also the id of');
  });

  test('that have shipped go only by being retired', () => {
    expect(refusalsIn(FILES.shipped, {shipped})).toContain('has gone');
    expect(refusalsIn(FILES.shipped, {shipped, retired})).toBe('');
  });

  test('are never reused', () => {
    expect(refusalsIn(project.add(), {retired})).toContain('is retired');
  });
});

describe('materials', () => {
  const socks = lists.materialById.get('socks');

  test.each([
    ['label: "balloons" is not allowed', {label: 'Balloons'}],
    ['aka 1: "magnets" is not allowed', {aka: ['fridge magnets']}],
    ['minAge: "marbles" is unsafe at 3', {label: 'Marbles', minAge: 3}],
    ['hazards: "yarn" needs a warning', {label: 'Yarn', minAge: 3}],
    ['hazards: "W-lava" is not a known warning', {hazards: ['W-lava']}],
    ['id: "socks" is listed twice', {}],
    ['id: No activity uses "mittens"', {id: 'mittens'}],
    ['id: No word stands for "mittens"', {id: 'mittens'}],
  ])('refuses with %s', (refusal, changes) => {
    const materials = [...lists.materials, {...socks, ...changes}];
    expect(refusalsIn(FILES.materials, {materials})).toContain(refusal);
  });

  test('are not held to a rule for younger children', () => {
    const materials = [{...socks, label: 'Coins', minAge: 3}];
    const refusalsBelow = belowAge =>
      refusalsIn(FILES.materials, {
        materials,
        hazards: [{...lists.hazards[0], belowAge}],
      });
    expect(refusalsBelow(4)).toContain('Add W-small');
    expect(refusalsBelow(3)).not.toContain('Add W-small');
  });

  test('number at most 90', () => {
    const listOf = count =>
      refusalsIn(FILES.materials, {materials: Array(count).fill(socks)});
    expect(listOf(90)).not.toContain('There are');
    expect(listOf(91)).toContain('There are 91 materials');
  });

  test('count as used when they are an alternative', () => {
    project.add({supplies: [supply('towel', {alternatives: ['socks']})]});
    expect(refusalsIn(FILES.materials)).not.toContain('"socks"');
  });
});

test('a misspelled id in a word list is refused', () => {
  const hazards = [{...lists.hazards[0], warnings: ['W-smal']}];
  const materialWords = [{...lists.materialWords[0], materials: ['sox']}];
  expect(refusalsIn(FILES.hazards, {hazards})).toContain('"W-smal"');
  expect(refusalsIn(FILES.forbidden, {forbidden: hazards})).toContain(
    '"W-smal"',
  );
  expect(refusalsIn(FILES.materialWords, {materialWords})).toContain('"sox"');
});

describe('the files that the build writes', () => {
  const outputs = (shipped = []) =>
    outputsOf(
      check().drafts.map(draft => draft.activity),
      {...lists, shipped},
    );
  const bundled = () =>
    JSON.parse(outputs()['assets/catalogue/activities.json']);

  test('carry the warnings of supplies and alternatives, then the note', () => {
    project.add({
      hazards: ['W-space'],
      supplies: [supply('toys', {alternatives: ['coins']})],
    });
    const [activity] = bundled().activities;
    expect(activity.hazards).toEqual(['W-small', 'W-space']);
    expect(activity.safety).toEqual([
      expect.stringContaining('Small pieces can choke.'),
      expect.stringContaining('Clear the floor.'),
      GOOD.safetyNote,
    ]);
    expect(activity).not.toHaveProperty('exceptions');
  });

  test('warn of the size of toys below age 3', () => {
    project.add({ageMin: 2, supplies: [supply('toys')]});
    expect(bundled().activities[0].hazards).toEqual(['W-size']);
  });

  test('are sorted by title', () => {
    project.add({title: 'Zany Faces'});
    project.add(OTHER);
    expect(bundled().activities.map(({id}) => id)).toEqual([OTHER.id, GOOD.id]);
  });

  test('have a version that follows the content', () => {
    const versionWith = ageMin => {
      project.add({ageMin});
      return bundled().version;
    };
    const first = versionWith(3);
    expect(versionWith(4)).not.toBe(first);
    expect(versionWith(3)).toBe(first);
  });

  test('add to the ledger and take nothing from it', () => {
    project.add();
    expect(outputs(['old-game'])[FILES.shipped]).toContain(
      '- copy-my-face\n- old-game\n',
    );
  });
});

test.each([
  [
    'hazards',
    [{topic: 'Lava', rules: [{words: 'lava'}]}],
    'Say what the words call for',
  ],
  [
    'abilities',
    [{ability: 'Flying', minAge: 7}],
    'Give its words or its verbs',
  ],
  [
    'abilities',
    [{ability: 'Flying', minAge: 7, words: 'fly', onlyIn: 'step'}],
    '"step" does not fit',
  ],
])('refuses a line of %s that would check nothing', (name, lines, refusal) => {
  project.write(FILES[name], stringify(lines));
  const {problems} = readLists(project.root);
  expect(problems.filter(({file}) => file === FILES[name]).map(lineOf)).toEqual(
    [expect.stringContaining(refusal)],
  );
});
