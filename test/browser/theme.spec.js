import {activities, childAged, entryOf, familyOf} from '../support/families';
import {expect, test} from './support/app';

const DARK = {ground: 'dark', text: 'light'};
const LIGHT = {ground: 'light', text: 'dark'};

const mia = childAged('Mia', 4);
const family = familyOf({
  children: [mia],
  history: [entryOf(mia, activities[0])],
});

/** Runs in the page: the shade of an element's text, and of the first ground behind it. */
function shadesOf(element) {
  const styleOf = window.getComputedStyle;
  const shadeOf = color => {
    const [red, green, blue] = color.match(/\d+/g).map(Number);
    return ['dark', 'middling', 'light'][
      Math.floor((red + green + blue) / 256)
    ];
  };
  let ground = element;
  while (styleOf(ground).backgroundColor.startsWith('rgba')) {
    ground = ground.parentElement;
  }
  return {
    ground: shadeOf(styleOf(ground).backgroundColor),
    text: shadeOf(styleOf(element).color),
  };
}

const expectLook = (locator, look) =>
  expect.poll(() => locator.evaluate(shadesOf)).toEqual(look);

test('with the app dark on a light system, sheets, dialogs and pickers are dark and readable', async ({
  app,
  page,
}) => {
  await page.emulateMedia({colorScheme: 'light'});
  await app.launch(family);
  await app.goTo('Settings');
  await app.tap('Dark', 'radio');
  await app.tap('Delete all my data');
  await expectLook(app.heading('Delete all your data?'), DARK);

  await page.reload();
  await app.goTo('History');
  await app.tap(/^Edit or delete/);
  await expectLook(app.heading('Edit entry'), DARK);
  await expectLook(app.control('Note', 'textbox'), DARK);
  await expectLook(app.control('Date played', 'textbox'), DARK);
  // The calendar that the system opens takes its colors from this.
  await expect(app.control('Date played', 'textbox')).toHaveCSS(
    'color-scheme',
    'dark',
  );

  await app.closeSheetWith('Close');
  await app.goTo('Children');
  await app.tap('Add a child');
  await expectLook(app.control('Birth month', 'combobox'), DARK);
});

test('System follows the phone as it changes, and Light does not', async ({
  app,
  page,
}) => {
  await app.launch(family);
  await app.goTo('Settings');
  await expectLook(app.heading('Privacy'), LIGHT);
  await page.emulateMedia({colorScheme: 'dark'});
  await expectLook(app.heading('Privacy'), DARK);

  await app.tap('Light', 'radio');
  await expectLook(app.heading('Privacy'), LIGHT);
});
