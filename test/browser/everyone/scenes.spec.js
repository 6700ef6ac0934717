import {expect, test} from '../support/app';
import {
  checkFit,
  checkSmallPhone,
  checkTheme,
  loadAxe,
  picturesSpoken,
} from './checks';
import {inPage, LANDSCAPE, TABLET} from './device';
import {reach, SCENES} from './scenes';

const WIDEST_MARGIN = 32;
const WIDEST_FIELD = 640;

test.use({reducedMotion: 'reduce'});

async function checkAbreast(first, second) {
  const [a, b] = await Promise.all([first.boundingBox(), second.boundingBox()]);
  expect.soft(b.y, `${second} is beside ${first}`).toBe(a.y);
}

async function checkWide(scene, {app, page}, size) {
  await checkFit(page, size);
  const [left, right] = await inPage(page, 'margins');
  if (scene.narrow || (await app.sheet.count())) {
    expect.soft(Math.abs(left - right), 'off center').toBeLessThanOrEqual(1);
    for (const field of await page
      .getByLabel(/^(Name or nickname|Note)$/)
      .all()) {
      expect.soft((await field.boundingBox()).width).toBeLessThan(WIDEST_FIELD);
    }
  } else {
    expect
      .soft(Math.max(left, right), 'unused width')
      .toBeLessThanOrEqual(WIDEST_MARGIN);
  }
  if (scene.abreast) {
    await checkAbreast(...scene.abreast(app));
  }
}

for (const scene of SCENES) {
  test(`${scene.name} works for everyone`, async ({app, page}) => {
    await reach(scene, {app, page});
    expect.soft(await picturesSpoken(page), 'pictures read out').toEqual([]);
    expect.soft(await inPage(page, 'controlFaults'), 'controls').toEqual([]);
    await loadAxe(page);
    await checkTheme(page, 'light');
    await checkTheme(page, 'dark');
    if (!scene.noLayout) {
      await checkWide(scene, {app, page}, LANDSCAPE);
      await checkSmallPhone(page);
      await checkWide(scene, {app, page}, TABLET);
    }
  });
}
