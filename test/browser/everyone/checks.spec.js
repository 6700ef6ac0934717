import {expect, test} from '../support/app';
import {loadAxe, picturesSpoken} from './checks';
import {inPage, showOn, SMALL_PHONE} from './device';
import {reach, sceneNamed} from './scenes';

/** A style that spoils a button far down the page, and the check that must say so. */
const SPOILERS = [
  ['margin-left: 400px', 'layoutFaults', /over the side/],
  ['height: 8px; min-height: 0', 'layoutFaults', /over the top or bottom/],
  ['margin-top: -80px', 'layoutFaults', /overlaps/],
  ['height: 40px; min-height: 0', 'controlFaults', /is only \d+×40/],
  ['width: 60px', 'brokenWords', /is split/],
  ['background: pink', 'contrastFaults', /has a contrast of 3/],
];

test('the checks notice faults that are planted for them', async ({
  app,
  page,
}) => {
  await reach(sceneNamed('A profile'), {app, page});
  const button = await app.control('Delete profile').elementHandle();
  const set = (...pair) =>
    button.evaluate(
      (element, attribute) => element.setAttribute(...attribute),
      pair,
    );

  await loadAxe(page);
  for (const [style, check, fault] of SPOILERS) {
    await set('style', style);
    expect((await inPage(page, check)).join()).toMatch(fault);
  }

  await set('aria-label', '🗑️ Delete');
  expect(await picturesSpoken(page)).toHaveLength(1);
  await set('role', 'checkbox');
  expect((await inPage(page, 'axeFaults')).join()).toMatch(
    'aria-required-attr',
  );
  await app
    .text('Days played')
    .evaluate(({style}) => (style.cursor = 'pointer'));
  expect((await inPage(page, 'controlFaults')).join()).toMatch('has no role');
});

test('large text grows as on a phone, and plain doubling ignores its limits', async ({
  app,
  page,
}) => {
  await reach(sceneNamed('History'), {app, page});
  const streak = app.text('Day streak');
  const topOf = async text => (await text.boundingBox()).y;

  await showOn(page, SMALL_PHONE, '200%');
  await expect(streak).toHaveCSS('font-size', '24px');
  await expect(streak).toHaveCSS('line-height', '34px');
  await expect(app.text('Settings')).toHaveCSS('font-size', '15.6px');
  expect(await topOf(app.text('Best streak'))).toBeGreaterThan(
    await topOf(streak),
  );

  await showOn(page, SMALL_PHONE, 'doubled');
  await expect(app.text('Settings')).toHaveCSS('font-size', '24px');
  await expect(app.text('🔥')).toHaveCSS('font-size', '24px');
  expect(await topOf(app.text('Best streak'))).toBe(await topOf(streak));
});
