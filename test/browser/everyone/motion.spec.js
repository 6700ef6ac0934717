import {NOW} from '../../support/families';
import {expect, test} from '../support/app';
import {reach, sceneNamed} from './scenes';

const MOVERS = {
  'the dice': {
    from: 'Explore',
    button: 'Random activity',
    until: 'How about this one?',
  },
  'a sheet': {from: 'Explore', button: 'Filters', until: 'Apply'},
  'the celebration': {
    from: 'The Complete sheet',
    button: 'Save',
    until: /^Well played/,
  },
};

/** Something that is put in its place, and does not travel there, may still be put twice or so. */
const MOST_JUMPS = 3;

function watchTransforms() {
  const places = new Map();
  new window.MutationObserver(changes => {
    for (const {target, oldValue} of changes) {
      const seen = places.get(target) ?? new Set();
      places.set(target, seen.add(oldValue?.match(/transform:[^;]*/)?.[0]));
    }
  }).observe(document.body, {
    subtree: true,
    attributeFilter: ['style'],
    attributeOldValue: true,
  });
  return places;
}

/** The most places that any one thing was drawn in. The test's clock deals out the frames. */
async function framesOf({from, button, until}, {app, page}) {
  await reach(sceneNamed(from), {app, page});
  await page.clock.pauseAt(NOW.getTime() + 600_000);
  const places = await page.evaluateHandle(watchTransforms);
  await app.tap(button);
  await expect(async () => {
    await page.clock.runFor(500);
    await expect(app.text(until)).toBeInViewport({timeout: 250});
  }).toPass({intervals: [0]});
  await page.clock.runFor(1_000);
  return places.evaluate(all =>
    Math.max(0, ...[...all.values()].map(({size}) => size)),
  );
}

for (const [name, mover] of Object.entries(MOVERS)) {
  test(`${name} moves by default`, async ({app, page}) => {
    expect(await framesOf(mover, {app, page})).toBeGreaterThan(MOST_JUMPS);
  });

  test(`${name} keeps still under reduced motion`, async ({app, page}) => {
    await page.emulateMedia({reducedMotion: 'reduce'});
    expect(await framesOf(mover, {app, page})).toBeLessThanOrEqual(MOST_JUMPS);
  });
}
