import {
  activities,
  activityWhere,
  childAged,
  familyOf,
  fitsAge,
  idsOf,
  pinOf,
} from '../support/families';
import {expect, test} from './support/app';

const writtenFor = moment => activity => activity.moments.includes(moment);

const SUITS = {
  'Nothing needed': ({supplies}) => supplies.every(({optional}) => optional),
  'Burn energy': writtenFor('energy'),
  'While I cook': writtenFor('cooking'),
  Waiting: writtenFor('waiting'),
  'In the car': writtenFor('car'),
  Bedtime: writtenFor('bedtime'),
  'Lying down': writtenFor('lying-down'),
  'Bath time': writtenFor('bath'),
};

const mia = childAged('Mia', 4);

for (const age of [1, 2, 3, 4, 5, 6, 7]) {
  test(`at age ${age}, every moment reaches a fitting activity in two taps`, async ({
    app,
  }) => {
    await app.launch(familyOf({children: [childAged('Sam', age)]}));

    for (const [moment, suits] of Object.entries(SUITS)) {
      await test.step(moment, async () => {
        await app.control(moment, 'checkbox').check();
        const picks = await app.activitiesIn('For You');
        expect(picks).not.toEqual([]);
        expect(
          picks.filter(pick => !suits(pick) || !fitsAge(pick, age)),
        ).toEqual([]);

        await app.cards('For You').first().click();
        await expect(app.heading(picks[0].title)).toBeVisible();
        await app.tap('Back');
      });
    }
  });
}

test('a moment narrows every row of Explore', async ({app}) => {
  const waiting = activities.filter(SUITS.Waiting);
  const other = activityWhere(activity => !SUITS.Waiting(activity));
  await app.launch(
    familyOf({children: [mia], favorites: [waiting[0], other].map(pinOf)}),
  );
  await app.tap('Waiting', 'checkbox');

  await expect(app.listSize()).toHaveText(`${waiting.length} activities`);
  const quick = await app.activitiesIn('Quick Activities');
  expect(quick).not.toEqual([]);
  expect(waiting).toEqual(expect.arrayContaining(quick));
  expect(await app.activitiesIn('Favorites')).toEqual([waiting[0]]);
  await expect(app.text('1 favorite is hidden by your filters.')).toBeVisible();
  expect(idsOf(await app.everyListed())).toEqual(idsOf(waiting));
});

test('a moment narrows search', async ({app}) => {
  await app.launch(familyOf({children: [mia]}));
  await app.search('water');
  await expect(app.heading('Results')).toBeVisible();
  expect((await app.activitiesIn()).every(SUITS['Bath time'])).toBe(false);

  await app.control('Bath time', 'checkbox').check();
  const found = await app.everyListed();
  expect(found).not.toEqual([]);
  expect(found.filter(SUITS['Bath time'])).toEqual(found);
});

test("the dice keeps to the moment and the child's age, and opens its pick", async ({
  app,
}) => {
  await app.launch(familyOf({children: [childAged('Leo', 1)]}));
  await app.tap('Bedtime', 'checkbox');

  let pick;
  for (const button of ['Random activity', 'Roll again', 'Roll again']) {
    await app.tap(button);
    pick = await app.rolled();
    expect(pick.moments).toContain('bedtime');
    expect(pick.ageMin).toBe(1);
  }
  await app.tap("Let's play");
  await expect(app.heading(pick.title)).toBeVisible();
});

test('a moment counts as a filter, and clears on a second tap or on Reset', async ({
  app,
}) => {
  await app.launch(familyOf({children: [mia]}));
  await app.tap('Bedtime', 'checkbox');
  await expect(app.control('Filters, 1 active')).toBeVisible();
  await app.tap('Bedtime', 'checkbox');
  await expect(app.control('Filters')).toBeVisible();

  await app.tap('Waiting', 'checkbox');
  await app.tap('Filters, 1 active');
  await app.tap('Reset');
  await app.closeSheetWith('Close');
  await expect(app.control('Waiting', 'checkbox')).not.toBeChecked();
  await expect(app.listSize()).toHaveText(`${activities.length} activities`);
});
