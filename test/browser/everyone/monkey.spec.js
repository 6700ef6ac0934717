import {expect, test} from '../support/app';
import {prepareDevice} from './device';
import {monkeyOn} from './monkey';
import {childrenNamed, regulars} from './scenes/families';

const SEED = Number(process.env.MONKEY_SEED ?? 1);
const MOVES = 2_000;

test.use({reducedMotion: 'reduce', actionTimeout: 15_000});

const isStuck = ({controls, headings}) =>
  controls.length === 0 || headings.includes('Oops, we tripped');

test(`${MOVES} random taps, keys and reloads meet no error and no dead end`, async ({
  app,
  page,
}) => {
  test.setTimeout(900_000);
  const monkey = monkeyOn(page, SEED);
  const trail = [];
  await prepareDevice(page);
  await app.launch(regulars(childrenNamed(['Mia', 'Leo'])));
  await monkey.wake();

  while (trail.length < MOVES) {
    const view = await monkey.survey();
    if (isStuck(view)) {
      throw new Error(
        `Stuck at move ${trail.length}, after:\n${trail.slice(-20).join('\n')}`,
      );
    }
    trail.push(await monkey.move(view));
  }

  await monkey.goHome();
  expect(monkey.placesMissed()).toEqual([]);
});
