import {expect, test} from '../support/app';
import {
  ABOVE_KEYBOARD,
  inPage,
  LANDSCAPE,
  PHONE,
  showOn,
  SMALL_PHONE,
  TABLET,
} from './device';
import {reach, sceneNamed} from './scenes';

const SQUEEZES = [
  [SMALL_PHONE, '200%'],
  [SMALL_PHONE, 'doubled'],
  [ABOVE_KEYBOARD, 'normal'],
  [ABOVE_KEYBOARD, '200%'],
];

const FORMS = {
  Welcome: 'Name or nickname',
  'Edit profile': 'Name or nickname',
  'The Complete sheet': 'Note',
  'The entry editor': 'Note',
};

test.use({reducedMotion: 'reduce'});

async function inEachSqueeze(page, check) {
  for (const [size, textSize] of SQUEEZES) {
    await showOn(page, size, textSize);
    await test.step(`${size.width}×${size.height}, ${textSize} text`, check);
  }
}

/** Whole, with no scrolling, and with nothing over it. */
async function expectAtHand(control) {
  await expect(control).toBeInViewport({ratio: 0.98});
  await control.click({trial: true});
}

test('Apply stays at hand with large text, and above a keyboard', async ({
  app,
  page,
}) => {
  await reach(sceneNamed('The Filters sheet'), {app, page});
  await inEachSqueeze(page, () => expectAtHand(app.control('Apply')));
  await app.tap('3 or more', 'checkbox');
  await app.closeSheetWith('Apply');
  await expect(app.control('Filters, 1 active')).toBeVisible();
});

for (const [name, label] of Object.entries(FORMS)) {
  test(`${name} can be filled in and saved with large text, and above a keyboard`, async ({
    app,
    page,
  }) => {
    await reach(sceneNamed(name), {app, page});
    const field = app.control(label, 'textbox');
    await inEachSqueeze(page, async () => {
      await field.click();
      await expect(field).toBeFocused();
      await expect(field).toBeInViewport({ratio: 0.5});
      await expectAtHand(app.control('Save'));
    });
  });
}

test('a sheet stays at the foot of a screen that is turned', async ({
  app,
  page,
}) => {
  await reach(sceneNamed('The switcher in History'), {app, page});
  const turned = {width: TABLET.height, height: TABLET.width};
  for (const size of [TABLET, turned, TABLET, LANDSCAPE, PHONE]) {
    await showOn(page, size);
    await expectAtHand(app.control('Close'));
    const {y, height} = await app.control('Add a child').boundingBox();
    expect(size.height - y - height).toBeCloseTo(12, -1);
  }
});

test('a short screen says that nothing matches without scrolling', async ({
  app,
  page,
}) => {
  await reach(sceneNamed('A search that finds nothing'), {app, page});
  for (const size of [LANDSCAPE, SMALL_PHONE]) {
    await showOn(page, size);
    await expect(app.heading('No activities match')).toBeInViewport({
      ratio: 0.9,
    });
  }
});

test('a search result can be opened above a keyboard', async ({app, page}) => {
  await reach(sceneNamed('Search results'), {app, page});
  await showOn(page, ABOVE_KEYBOARD);
  await expect(app.cards().first()).toBeInViewport({ratio: 0.6});
  await expectAtHand(app.listSize());
  await app.cards().first().click();
  await expect(app.control('Start playing')).toBeVisible();
});

test('a refused Save says so where the parent is looking', async ({
  app,
  page,
}) => {
  await reach(sceneNamed('Welcome'), {app, page});
  await showOn(page, SMALL_PHONE, '200%');
  await app.tap('Save');
  await expect.poll(() => inPage(page, 'alertsInView')).not.toEqual([]);
});

test("a short screen shows the dice's pick without scrolling", async ({
  app,
  page,
}) => {
  await reach(sceneNamed('Random'), {app, page});
  for (const size of [LANDSCAPE, SMALL_PHONE]) {
    await showOn(page, size);
    await expect(app.cards()).toBeInViewport({ratio: 0.9});
  }
});
