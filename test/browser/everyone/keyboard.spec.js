import {expect, test} from '../support/app';
import {prepareDevice, settle} from './device';
import {noChild, wordy} from './scenes/families';

const MOST_PRESSES = 60;

function keyboardOn({app, page}) {
  async function tabTo(name, role, key = 'Tab') {
    const control = app.control(name, role);
    await expect(control).toBeVisible();
    await settle(page);
    const focused = control.and(page.locator(':focus'));
    for (
      let press = 0;
      press < MOST_PRESSES && !(await focused.count());
      press++
    ) {
      await page.keyboard.press(key);
    }
    await expect(control).toBeFocused();
    await expect(control).toBeInViewport();
    return control;
  }

  return {
    tabTo,
    async press(key, name, role) {
      await expect(await tabTo(name, role)).toHaveCSS('outline-style', 'auto');
      await page.keyboard.press(key);
    },
    async type(text, name, role = 'textbox') {
      await tabTo(name, role);
      await page.keyboard.type(text);
    },
  };
}

test('a parent adds a child, finds an activity, plays it and rates it by keyboard alone', async ({
  app,
  page,
}) => {
  const {press, tabTo, type} = keyboardOn({app, page});
  await prepareDevice(page);
  await app.launch();

  await type('Mia', 'Name or nickname');
  await type('Ap', 'Birth month', 'combobox');
  await type('2023', 'Birth year', 'combobox');
  await press('Enter', 'Save');

  await press('Enter', 'Filters');
  await press('ArrowRight', 'Youngest age', 'slider');
  await expect(app.text('2–7')).toBeVisible();
  await press('Enter', 'Apply');
  await expect(app.sheet).toHaveCount(0);
  await tabTo('Search activities', 'textbox', 'Shift+Tab');
  await type(wordy.title, 'Search activities');
  await expect(app.heading('Results')).toBeVisible();
  await press('Enter', await app.card(wordy).getAttribute('aria-label'));

  await press('Enter', 'Start playing');
  await press('Enter', "We're ready");
  await tabTo('Next step');
  for (let step = 1; step < wordy.steps.length; step++) {
    await expect(app.control('Next step')).toBeFocused();
    await page.keyboard.press('Space');
  }
  await press('Enter', 'Finish');
  await press('Space', '4 stars', 'radio');
  await type('So much giggling', 'Note');
  await press('Enter', 'Save');
  await expect(app.control('Start playing')).toBeVisible();

  await press('Enter', 'Back');
  await press('Space', 'History', 'tab');
  await expect(app.entries()).toHaveAccessibleName(
    `${wordy.title}, 4 stars, So much giggling`,
  );

  await press('Enter', `Edit or delete ${wordy.title}`);
  await press('Enter', 'Delete');
  await expect(app.entries()).toHaveCount(0);
  await press('Enter', 'Undo');
  await expect(app.entries()).toHaveCount(1);
});

test('the tabs are reached without passing the cards', async ({app, page}) => {
  await prepareDevice(page);
  await app.launch(noChild());
  await keyboardOn({app, page}).press('Enter', 'Settings', 'tab');
  await expect(app.heading('Settings')).toBeVisible();
});
