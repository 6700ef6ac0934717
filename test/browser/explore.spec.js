import {
  activities,
  activityWhere,
  childAged,
  familyOf,
  fitsAge,
  idsOf,
  pinOf,
  togetherOf,
} from '../support/families';
import {expect, test} from './support/app';

const mia = childAged('Mia', 4);
const categories = [...new Set(activities.map(({category}) => category))];

for (const [who, family] of Object.entries({
  'no child': familyOf(),
  'one child': familyOf({children: [mia]}),
  'three children together': togetherOf({
    children: [mia, childAged('Leo', 1), childAged('Sam', 6)],
  }),
})) {
  test(`with ${who}, the first For You cards show without scrolling at 390×844`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({width: 390, height: 844});
    await app.launch(family);

    await expect(app.group('Moments')).toBeInViewport();
    await expect(app.cards('For You').first()).toBeInViewport({ratio: 1});
    await expect(app.cards('For You').nth(1)).toBeInViewport({ratio: 0.5});
  });
}

test('with no child, For You mixes the categories and invites the parent to add one', async ({
  app,
}) => {
  await app.launch(familyOf());
  await expect(app.cards('For You')).toHaveCount(6);
  const picks = await app.activitiesIn('For You');
  expect(new Set(picks.map(({category}) => category)).size).toBe(6);

  await app.tap(/^Add a child/);
  await app.describeChild('Ada', 'March', 2025);
  await app.tap('Save');
  await expect(app.cards('For You').first()).toContainText('New for Ada');
  await expect(app.control(/^Add a child/)).toBeHidden();
});

test('Quick Activities holds all that take 10 minutes or less and fit the child', async ({
  app,
}) => {
  const quick = activities.filter(
    each => each.durationMin <= 10 && fitsAge(each, 7),
  );
  await app.launch(familyOf({children: [childAged('Sam', 7)]}));
  await app.tap('See all: Quick Activities');

  await expect(app.listSize()).toHaveText(`${quick.length} activities`);
  expect(idsOf(await app.everyListed())).toEqual(idsOf(quick));
});

test("Quick Activities does not repeat For You's cards", async ({app}) => {
  await app.launch(familyOf({children: [childAged('Sam', 3)]}));
  await app.filterBy('≤10 minutes');
  await expect(app.cards('Quick Activities')).toHaveCount(3);
  await expect
    .poll(
      async () =>
        new Set([
          ...(await app.activitiesIn('For You')),
          ...(await app.activitiesIn('Quick Activities')),
        ]).size,
    )
    .toBe(9);
});

test('each of the eight category tiles opens a list that states its size', async ({
  app,
}) => {
  await app.launch(familyOf({children: [mia]}));
  await expect(app.group('Categories').getByRole('button')).toHaveCount(8);

  for (const name of categories) {
    const own = activities.filter(({category}) => category === name);
    await app.tap(new RegExp(`^${name}\\. `));
    await expect(app.heading(name)).toBeVisible();
    await expect(app.listSize()).toHaveText(`${own.length} activities`);
    expect(own).toEqual(expect.arrayContaining(await app.activitiesIn()));
    await app.tap('Back');
  }
});

test('a category keeps to the filters until they are reset, and lists what fits first', async ({
  app,
}) => {
  const move = activities.filter(({category}) => category === 'Move');
  const lively = move.filter(({moments}) => moments.includes('energy'));
  await app.launch(familyOf({children: [mia]}));
  await app.tap('Burn energy', 'checkbox');
  await app.tap(/^Move\. /);

  await expect(app.heading('Move')).toBeVisible();
  const listed = await app.everyListed();
  expect(idsOf(listed)).toEqual(idsOf(lively));
  const fits = listed.map(activity => fitsAge(activity, 4));
  expect(fits.indexOf(false)).toBe(fits.lastIndexOf(true) + 1);

  await app.tap('Reset filters');
  await expect(app.listSize()).toHaveText(`${move.length} activities`);
});

test('a card gives time, ages, setting and mess, and setup only past two minutes', async ({
  app,
}) => {
  const slight = activityWhere(({setupMin}) => setupMin === 2);
  const longer = activityWhere(
    ({setupMin, setting, mess, ageMin, ageMax}) =>
      setupMin === 3 &&
      ageMin < ageMax &&
      setting === 'indoor' &&
      mess === 'low',
  );
  await app.launch(familyOf({favorites: [slight, longer].map(pinOf)}));

  const {durationMin, ageMin, ageMax} = longer;
  const card = app.card(longer, 'Favorites');
  for (const fact of [
    `${durationMin} min`,
    `Ages ${ageMin}–${ageMax}`,
    'Indoor',
    'Low mess',
    '3 min setup',
  ]) {
    await expect(card).toContainText(fact);
  }
  await expect(app.card(slight, 'Favorites')).not.toContainText('setup');
});
