/* global localStorage */
import {
  activities,
  activityWhere,
  childAged,
  entryOf,
  familyOf,
  fitsAge,
  idsOf,
  mentions,
  pinOf,
} from '../support/families';
import {expect, test} from './support/app';

const mia = childAged('Mia', 4);
const leo = childAged('Leo', 2);
const games = activities.filter(activity => fitsAge(activity, 4));

test('1. a fresh install lists the catalogue offline, and explains Favorites', async ({
  app,
  page,
  context,
}) => {
  await app.launch();
  // A phone has the fonts from the install; a browser fetches each on first use.
  await page.evaluate(() =>
    Promise.all([...document.fonts].map(font => font.load())),
  );
  await context.setOffline(true);
  await app.tap('Skip');

  await expect(app.group('Favorites')).toContainText('tap “Pin to Favorites”');
  const listed = await app.everyListed();
  expect(listed.length).toBeGreaterThanOrEqual(140);
  expect(idsOf(listed)).toEqual(idsOf(activities));
});

test('2. every For You card fits a child born three years ago', async ({
  app,
}) => {
  await app.launch();
  await app.describeChild('Ada', 'June', 2024);
  await app.tap('Save');

  await expect(app.control('Switch child: Ada, 3')).toBeVisible();
  const picks = await app.activitiesIn('For You');
  expect(picks).toHaveLength(6);
  expect(picks.filter(pick => !fitsAge(pick, 3))).toEqual([]);
});

test('3. outdoor and low mess give every activity that is both, and no other', async ({
  app,
}) => {
  const wanted = activities.filter(
    ({setting, mess}) => setting !== 'indoor' && mess === 'low',
  );
  await app.launch(familyOf());
  await app.filterBy('Outdoor', 'Low');

  await expect(app.listSize()).toHaveText(`${wanted.length} activities`);
  expect(idsOf(await app.everyListed())).toEqual(idsOf(wanted));
});

test('4. every result for "paper" has it in its title, description, skills or materials', async ({
  app,
}) => {
  await app.launch(familyOf());
  await app.search('paper');

  await expect(app.heading('Results')).toBeVisible();
  expect(idsOf(await app.everyListed())).toEqual(
    idsOf(activities.filter(mentions('paper'))),
  );
});

test('5. the dice offers a reset when the filters match nothing', async ({
  app,
}) => {
  await app.launch(familyOf());
  await app.tap('In the car', 'checkbox');
  await app.filterBy('High');
  await expect(app.listSize()).toHaveText('0 activities');
  await app.tap('Random activity');

  await expect(app.heading('No activity fits these filters')).toBeVisible();
  await app.tap('Reset filters');
  expect(activities).toContain(await app.rolled());
});

test('6. ten rolls with the indoor filter stay indoors and never repeat the last', async ({
  app,
}) => {
  await app.launch(familyOf());
  await app.filterBy('Indoor');

  let previous;
  for (let roll = 0; roll < 10; roll++) {
    await app.tap(previous ? 'Roll again' : 'Random activity');
    const pick = await app.rolled();
    expect(['indoor', 'either']).toContain(pick.setting);
    expect(pick).not.toBe(previous);
    previous = pick;
  }
});

test('7. completing with 4 stars shows in History, with a streak of 1', async ({
  app,
}) => {
  await app.launch(familyOf({children: [mia, leo]}));
  await app.openActivity(games[0]);
  await app.tap('Mark complete');
  await app.tap('4 stars', 'radio');
  await app.tap('Save');

  await expect(app.text('Well played! Saved to History for Mia')).toBeVisible();
  await expect(app.heading(games[0].title)).toBeVisible();
  await app.tap('Back');
  await app.goTo('History');
  await expect(app.entries()).toHaveAccessibleName(
    `${games[0].title}, 4 stars`,
  );
  await expect(app.group('Day streak: 1')).toBeVisible();
});

test("8. deleting yesterday's entry takes a streak of 3 down to 1", async ({
  app,
}) => {
  const history = [0, 1, 2].map(ago => entryOf(mia, games[ago], ago));
  await app.launch(familyOf({children: [mia], history}));
  await app.goTo('History');
  await expect(app.group('Day streak: 3')).toBeVisible();

  await app.tap(`Edit or delete ${games[1].title}`);
  await app.tap('Delete');
  await expect(app.group('Day streak: 1')).toBeVisible();
  await expect(app.group('Best streak: 1')).toBeVisible();
});

test('9. an activity rated 1 star is absent from For You', async ({app}) => {
  // The other bath games were played yesterday, so without its hold this one would come first.
  const [disliked, ...others] = games.filter(({moments}) =>
    moments.includes('bath'),
  );
  const history = [
    entryOf(mia, disliked, 10, {rating: 1}),
    ...others.map(other => entryOf(mia, other, 1)),
  ];
  await app.launch(familyOf({children: [mia], history}));
  await expect(app.cards('For You')).toHaveCount(6);
  await expect(app.card(disliked, 'For You')).toBeHidden();

  await app.tap('Bath time', 'checkbox');
  await expect(app.control('Filters, 1 active')).toBeVisible();
  await expect(app.cards('For You')).toHaveCount(Math.min(6, others.length));
  await expect(app.card(disliked, 'For You')).toBeHidden();
});

test('10. a pinned activity is still under Favorites after a restart', async ({
  app,
  page,
}) => {
  await app.launch(familyOf({children: [mia]}));
  await app.openActivity(games[0]);
  await app.tap('Pin to Favorites');
  await expect(app.control('Unpin from Favorites')).toBeVisible();

  await page.reload();
  await expect(app.card(games[0], 'Favorites')).toBeVisible();
});

test("11. deleting a child removes their entries and leaves the other's alone", async ({
  app,
  page,
}) => {
  const shared = activityWhere(each => fitsAge(each, 2) && fitsAge(each, 4));
  const hers = [entryOf(mia, shared, 0, {rating: 5, note: 'Again!'})];
  const his = [0, 1, 2].map(ago => entryOf(leo, shared, ago));
  await app.launch(
    familyOf({children: [leo, mia], history: [...his, ...hers]}),
  );
  await app.goTo('Children');
  await app.tap('Leo, Age 2, Played 3 times');
  await app.tap('Delete profile');
  await expect(app.heading('Delete Leo?')).toBeVisible();
  await app.tap('Delete');

  await expect(app.control('Mia, Age 4, Played 1 time')).toBeVisible();
  await expect(app.control(/^Leo/)).toBeHidden();
  expect(await app.stored('children')).toEqual([mia]);
  expect(await app.stored('history')).toEqual(hers);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    new RegExp(`Leo|${leo.id}`),
  );
});

test('12. Delete all my data returns the app to first run', async ({
  app,
  page,
}) => {
  await app.launch(
    familyOf({
      children: [mia, leo],
      history: [entryOf(mia, games[0])],
      favorites: [pinOf(games[0])],
    }),
  );
  await app.goTo('Settings');
  await app.tap('Delete all my data');
  await app.tap('Delete everything');

  await expect(app.heading('Welcome to Playsprig')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  await page.reload();
  await app.tap('Skip');
  await expect(app.control('Add child')).toBeVisible();
  await expect(app.group('Favorites')).toContainText('tap “Pin to Favorites”');
});
