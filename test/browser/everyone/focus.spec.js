import {expect, test} from '../support/app';
import {settle} from './device';
import {approach, SCENES} from './scenes';

const STOPS = '[tabindex="0"], input, select, textarea';

/** Presses the key until focus has been on every control and come round again. */
async function expectFocusToCircle(page, dialog, key) {
  const stops = dialog.locator(STOPS);
  const count = await stops.count();
  const visited = [];
  // A date field takes four presses to cross.
  for (let press = 0; press < count + 5; press++) {
    await page.keyboard.press(key);
    visited.push(
      await stops.evaluateAll(all => all.indexOf(document.activeElement)),
    );
  }
  expect(new Set(visited), `${key} visits`).toEqual(
    new Set(Array(count).keys()),
  );
}

for (const scene of SCENES.filter(({openedBy}) => openedBy)) {
  test(`${scene.name} takes focus, keeps it, and gives it back on Escape`, async ({
    app,
    page,
  }) => {
    await approach(scene, {app, page});
    const opener = app.control(scene.openedBy);
    const dialog = app.sheet.filter({has: app.text(scene.shows)});

    await opener.press('Enter');
    await expect(dialog.locator(':focus')).toHaveCount(1);
    await settle(page);
    await expectFocusToCircle(page, dialog, 'Tab');
    await expectFocusToCircle(page, dialog, 'Shift+Tab');

    await page.keyboard.press('Escape');
    await expect(dialog).toHaveCount(0);
    await expect(opener).toBeFocused();

    await page.keyboard.press('Enter');
    await dialog
      .getByRole('button', {name: /^(Close|Cancel|Not now|Keep editing)$/})
      .press('Enter');
    await expect(dialog).toHaveCount(0);
    await expect(opener).toBeFocused();
  });
}
