/* global localStorage, Storage */
import {
  activities,
  childAged,
  entryOf,
  familyOf,
  fitsAge,
} from '../support/families';
import {expect, test} from './support/app';

const mia = childAged('Mia', 4);
const [game, another] = activities.filter(activity => fitsAge(activity, 4));
const entry = entryOf(mia, game, 1, {rating: 5, note: 'Giggles'});
const CUT_SHORT = JSON.stringify([entry]).slice(0, -20);

const everythingStored = page => page.evaluate(() => ({...localStorage}));

async function logAnother(app) {
  await app.tap('Log play');
  await app.openActivity(another);
  await app.closeSheetWith('Save');
}

test('a history cut short is explained and never overwritten, and the catalogue still works', async ({
  app,
  page,
}) => {
  await app.launch(familyOf({children: [mia], history: CUT_SHORT}));
  await expect(app.group('Some records are damaged')).toContainText(
    'your history',
  );

  await app.openActivity(another);
  await app.tap('Mark complete');
  await app.tap('Save');
  await expect(app.text("Couldn't save, try again")).toBeVisible();
  expect(await everythingStored(page)).toMatchObject({
    'playsprig:history': CUT_SHORT,
  });
});

test('Start fresh makes saving work again, and keeps the damaged copy', async ({
  app,
  page,
}) => {
  await app.launch(familyOf({children: [mia], history: CUT_SHORT}));
  await app.goTo('History');
  await app.tap('Start fresh');
  await logAnother(app);

  await page.reload();
  await app.goTo('History');
  await expect(app.entries()).toHaveAccessibleName(another.title);
  await expect(app.group('Some records are damaged')).toBeHidden();
  expect(Object.values(await everythingStored(page))).toContain(CUT_SHORT);
});

test('records that do not open are not taken for a first run, and Try again brings them back', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    const {getItem} = Storage.prototype;
    Storage.prototype.getItem = () => {
      throw new Error('Locked');
    };
    window.unlockStorage = () => (Storage.prototype.getItem = getItem);
  });
  await app.launch(familyOf({children: [mia], history: [entry]}));
  await expect(app.heading("Some records didn't open")).toBeVisible();
  await expect(app.listSize()).toHaveText(`${activities.length} activities`);

  await page.evaluate(() => {
    window.unlockStorage();
  });
  await app.tap('Try again');
  await expect(app.heading("Some records didn't open")).toBeHidden();
  await app.goTo('History');
  await expect(app.entries()).toHaveAccessibleName(
    `${game.title}, 5 stars, Giggles`,
  );
});

test('records from a newer version are left untouched, until Delete all removes them', async ({
  app,
  page,
}) => {
  await app.launch(
    familyOf({
      children: [mia],
      settings: {schemaVersion: 99},
      stickers: ['star'],
    }),
  );
  await expect(app.heading('Please update Playsprig')).toBeVisible();
  const before = await everythingStored(page);
  await app.openActivity(game);
  await app.tap('Pin to Favorites');
  await expect(app.text("Couldn't save, try again")).toBeVisible();
  expect(await everythingStored(page)).toEqual(before);
  expect(await app.stored('children')).toEqual([mia]);

  await page.reload();
  await app.goTo('Settings');
  await app.tap('Delete all my data');
  await app.tap('Delete everything');
  await expect(app.heading('Welcome to Playsprig')).toBeVisible();
  expect(await everythingStored(page)).toEqual({});
});

test('an invalid record is skipped, logged without its words, and carried along by later saves', async ({
  app,
  page,
}) => {
  const invalid = entryOf(mia, game, 0, {rating: 11, note: 'Private words'});
  const logged = [];
  page.on('console', message => logged.push(message.text()));
  await app.launch(familyOf({children: [mia], history: [invalid, entry]}));
  await app.goTo('History');
  await expect(app.entries()).toHaveCount(1);

  await logAnother(app);
  await expect(app.entries()).toHaveCount(2);
  expect(await app.stored('history')).toContainEqual(invalid);
  expect(logged.join()).toContain('history: skipped 1 invalid');
  expect(logged.join()).not.toMatch(/Mia|Private words/);
});
