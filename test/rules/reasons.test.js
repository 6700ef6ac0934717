import {SKILLS} from '../../config/categories';
import {SKILL_PASTIMES} from '../../config/pastimes';
import {reasonFor} from '../../rules/reasons';
import {forAll, madeUpWorld} from './arbitraries';
import {activity, explore, LEO, MIA, played} from './fixtures';
import {affinity, daysSince, playsOf} from './naive';

const tower = activity('tower', {skills: ['Building', 'Counting']});
const activities = [
  tower,
  activity('bridge', {skills: ['Building']}),
  activity('shop', {skills: ['Counting']}),
];

test.each([
  ["Today's pick from Make", [], []],
  ['New for Mia', [MIA], []],
  ['Mia enjoys counting', [MIA], [played('shop', 1, 4)]],
  ['New for Mia', [MIA], [played('shop', 1, 4), played('bridge', 1, 1)]],
  ['Not played lately', [MIA], [played('tower', 7)]],
  ['A good fit for Mia', [MIA], [played('tower', 6)]],
  // Logged this morning, across the date line.
  ['A good fit for Mia', [MIA], [played('tower', -1)]],
  ['New for everyone', [MIA, LEO], []],
  ['New for Leo', [MIA, LEO], [played('tower', 1)]],
  ['Leo enjoys building', [MIA, LEO], [played('bridge', 1, 5, LEO)]],
])('case %#: "%s"', (reason, players, entries) => {
  const {audience} = explore({activities, players, entries});
  expect(reasonFor(tower, audience)).toBe(reason);
});

test('every skill has words for enjoying it', () => {
  expect(Object.keys(SKILL_PASTIMES).sort()).toEqual([...SKILLS].sort());
});

function truthsAbout(game, world) {
  const {players, entries} = world;
  const plays = players.flatMap(who => playsOf(who, game, entries));
  const enjoyedBy = who =>
    affinity(who, game.skills, world) > 3
      ? game.skills.filter(skill => affinity(who, [skill], world) >= 4)
      : [];
  return [
    players.length === 0 && `Today's pick from ${game.category}`,
    plays.length === 0 && 'New for everyone',
    plays.every(entry => daysSince(entry) >= 7) && 'Not played lately',
    'A good fit for everyone',
    ...players.flatMap(who => [
      `A good fit for ${who.name}`,
      playsOf(who, game, entries).length === 0 && `New for ${who.name}`,
      ...enjoyedBy(who).map(
        skill => `${who.name} enjoys ${SKILL_PASTIMES[skill]}`,
      ),
    ]),
  ];
}

test('a reason is true of the entries, for any family', () => {
  forAll(madeUpWorld(8), 150, world => {
    const {eligible, audience} = explore({...world, filters: {}});
    for (const game of eligible) {
      expect(truthsAbout(game, world)).toContain(reasonFor(game, audience));
    }
  });
});
