import {
  activityWhere,
  childAged,
  entryOf,
  familyOf,
  fitsAge,
} from '../support/families';
import {expect, test} from './support/app';

const mia = childAged('Mia', 4);
const game = activityWhere(activity => fitsAge(activity, 4));
const entry = entryOf(mia, game, 0, {rating: 5, note: 'So much giggling'});
const AS_SAVED = `${game.title}, 5 stars, So much giggling`;

async function dragMouse(page, {x, y, xDistance}) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + xDistance, y, {steps: 10});
  await page.mouse.up();
}

/** Playwright's own touchscreen can only tap. */
async function dragFinger(page, path) {
  const chromium = await page.context().newCDPSession(page);
  await chromium.send('Input.synthesizeScrollGesture', {
    ...path,
    gestureSourceType: 'touch',
  });
}

async function pathsAcross(row) {
  await row.scrollIntoViewIfNeeded();
  const box = await row.boundingBox();
  const y = box.y + box.height / 2;
  return {
    left: {x: box.x + 200, y, xDistance: -170},
    right: {x: box.x + 30, y, xDistance: 170},
  };
}

test.use({hasTouch: true});

test.beforeEach(async ({app}) => {
  await app.launch(familyOf({children: [mia], history: [entry]}));
  await app.goTo('History');
});

for (const [pointer, drag, press] of [
  ['mouse', dragMouse, 'click'],
  ['finger', dragFinger, 'tap'],
]) {
  test(`a swipe by ${pointer} offers Delete, and Undo restores the rating and note`, async ({
    app,
    page,
  }) => {
    const {left} = await pathsAcross(app.entries());
    await drag(page, left);
    await app.control('Delete')[press]();
    await expect(app.heading('The story starts here')).toBeVisible();

    await app.control('Undo')[press]();
    await expect(app.entries()).toHaveAccessibleName(AS_SAVED);
    expect(await app.stored('history')).toEqual([entry]);
  });

  test(`a swipe by ${pointer} offers Edit, and a swipe back puts it away`, async ({
    app,
    page,
  }) => {
    const {left, right} = await pathsAcross(app.entries());
    await drag(page, left);
    await app.control('Edit').click({trial: true});
    await drag(page, right);
    await expect(app.control('Edit')).toBeHidden();

    await drag(page, left);
    await app.control('Edit')[press]();
    await expect(app.control('Note', 'textbox')).toHaveValue(entry.note);
  });
}

test('the rating, note and date can be edited without a swipe', async ({
  app,
  page,
}) => {
  await app.tap(`Edit or delete ${game.title}`);
  await expect(app.control('5 stars', 'radio')).toBeChecked();
  await app.tap('3 stars', 'radio');
  await app.control('Note', 'textbox').fill('Better after a snack');
  await app.tap('Yesterday', 'radio');
  await app.closeSheetWith('Save');
  await expect(app.heading('Yesterday')).toBeVisible();

  await page.reload();
  await app.goTo('History');
  await expect(app.entries()).toHaveAccessibleName(
    `${game.title}, 3 stars, Better after a snack`,
  );
});

test('a delete that fails says so, and leaves the entry', async ({app}) => {
  await app.tap(`Edit or delete ${game.title}`);
  await app.failNextWrite();
  await app.tap('Delete');

  await expect(app.text("Couldn't save, try again")).toBeVisible();
  await expect(app.entries()).toHaveAccessibleName(AS_SAVED);
});

test('an Undo that fails is offered again', async ({app}) => {
  await app.tap(`Edit or delete ${game.title}`);
  await app.tap('Delete');
  await expect(app.text('Entry deleted')).toBeVisible();
  await app.failNextWrite();
  await app.tap('Undo');
  await expect(app.text("Couldn't save, try again")).toBeVisible();

  await app.tap('Undo');
  await expect(app.entries()).toHaveAccessibleName(AS_SAVED);
});
