import {
  activities,
  childAged,
  entryOf,
  familyOf,
  fitsAge,
  idsOf,
} from '../support/families';
import {expect, test} from './support/app';

const mia = childAged('Mia', 4);
const games = activities.filter(activity => fitsAge(activity, 4));

async function openTopPick(app) {
  await expect(app.cards('For You')).toHaveCount(6);
  const [pick] = await app.activitiesIn('For You');
  await app.card(pick, 'For You').click();
  return pick;
}

test('with no history, each For You card says that it is new', async ({
  app,
}) => {
  await app.launch(familyOf({children: [mia]}));
  await expect(app.cards('For You')).toHaveText(Array(6).fill(/New for Mia$/));
});

test('a loved skill lifts other games with it, and their cards say so', async ({
  app,
}) => {
  const loved = games.find(({skills}) => skills[0] === 'Counting');
  const middling = games.filter(({skills}) => !skills.includes('Counting'));
  const history = [
    entryOf(mia, loved, 2, {rating: 5}),
    ...middling.map(game => entryOf(mia, game, 20, {rating: 3})),
  ];
  await app.launch(familyOf({children: [mia], history}));

  await expect(app.cards('For You')).toHaveText(
    Array(6).fill(/Mia enjoys counting$/),
  );
  for (const {skills} of await app.activitiesIn('For You')) {
    expect(skills).toContain('Counting');
  }
});

test('For You stays the same all day, and is fresh the next', async ({
  app,
  page,
}) => {
  await app.launch(familyOf({children: [mia]}));
  await expect(app.cards('For You')).toHaveCount(6);
  const picks = await app.activitiesIn('For You');

  await page.clock.fastForward('08:00:00');
  await page.reload();
  await expect(app.text('Good evening')).toBeVisible();
  expect(await app.activitiesIn('For You')).toEqual(picks);

  await page.clock.fastForward('02:00:00');
  await expect.poll(() => app.activitiesIn('For You')).not.toEqual(picks);
});

test('Play again brings back what was last rated 4 or 5 and has rested 14 days', async ({
  app,
}) => {
  const [rested, grewOnHer, tooRecent, cooledOff, unrated] = games;
  const history = [
    entryOf(mia, rested, 14, {rating: 4}),
    entryOf(mia, grewOnHer, 40, {rating: 3}),
    entryOf(mia, grewOnHer, 20, {rating: 5}),
    entryOf(mia, tooRecent, 13, {rating: 5}),
    entryOf(mia, cooledOff, 40, {rating: 5}),
    entryOf(mia, cooledOff, 20, {rating: 3}),
    entryOf(mia, unrated, 20),
  ];
  await app.launch(familyOf({children: [mia], history}));

  await expect(app.heading('Play again')).toBeVisible();
  expect(idsOf(await app.activitiesIn('Play again'))).toEqual(
    idsOf([rested, grewOnHer]),
  );
});

test('pinning moves a pick from For You to Favorites, and unpinning moves it back', async ({
  app,
}) => {
  await app.launch(familyOf({children: [mia]}));
  const pick = await openTopPick(app);
  await app.tap('Pin to Favorites');
  await app.tap('Back');
  await expect(app.card(pick, 'Favorites')).toBeVisible();
  await expect(app.card(pick, 'For You')).toBeHidden();

  await app.card(pick, 'Favorites').click();
  await app.tap('Unpin from Favorites');
  await app.tap('Back');
  await expect(app.card(pick, 'For You')).toBeVisible();
  await expect(app.cards('Favorites')).toHaveCount(0);
});

test('Not for us takes a pick out until the profile restores it', async ({
  app,
  page,
}) => {
  await app.launch(familyOf({children: [mia]}));
  const pick = await openTopPick(app);
  await app.tap('Not for us');
  await expect(app.text("We won't suggest this for Mia")).toBeVisible();

  await page.reload();
  await expect(app.cards('For You')).toHaveCount(6);
  await expect(app.card(pick, 'For You')).toBeHidden();

  await app.goTo('Children');
  await app.tap(/^Mia, Age 4/);
  await app.tap(`Restore ${pick.title}`);
  await expect(app.group('Not for us')).toBeHidden();
  await app.tap('Back');
  await app.goTo('Explore');
  await expect(app.card(pick, 'For You')).toBeVisible();
});

test('Undo takes back Not for us', async ({app}) => {
  await app.launch(familyOf({children: [mia]}));
  const pick = await openTopPick(app);
  await app.tap('Not for us');
  await app.tap('Back');
  await expect(app.cards('For You')).toHaveCount(6);
  await expect(app.card(pick, 'For You')).toBeHidden();

  await app.tap('Undo');
  await expect(app.card(pick, 'For You')).toBeVisible();
});

test("one child's Not for us leaves search and a sibling's suggestions alone", async ({
  app,
}) => {
  const children = [mia, childAged('Zoe', 4, 3)];
  await app.launch(
    familyOf({
      children,
      history: children.map(child => entryOf(child, games[0], 20, {rating: 5})),
      dismissals: [{childId: mia.id, activityId: games[0].id}],
    }),
  );
  await expect(app.heading('All Activities')).toBeVisible();
  await expect(app.group('Play again')).toBeHidden();
  await app.openActivity(games[0]);
  await expect(app.control('Suggest it again')).toBeVisible();

  await app.tap('Back');
  await app.tap('Clear search');
  await app.tap('Switch child: Mia, 4');
  await app.tap('Zoe, Age 4', 'radio');
  await expect(app.card(games[0], 'Play again')).toBeVisible();
});

test('the dice passes over Not for us and low ratings, and repeats itself when one is left', async ({
  app,
}) => {
  const [left, disliked, ...unwanted] = games;
  await app.launch(
    familyOf({
      children: [mia],
      history: [entryOf(mia, disliked, 29, {rating: 2})],
      dismissals: unwanted.map(({id}) => ({childId: mia.id, activityId: id})),
    }),
  );

  for (const button of ['Random activity', 'Roll again']) {
    await app.tap(button);
    expect(await app.rolled()).toBe(left);
  }
});
