import {
  activities,
  activityWhere,
  childAged,
  entryOf,
  familyOf,
  fitsAge,
  idsOf,
  materialOf,
  togetherOf,
} from '../support/families';
import {expect, test} from './support/app';

const mia = childAged('Mia', 5);
const leo = childAged('Leo', 1, 2);
const children = [mia, leo];

const fitsBoth = activity =>
  fitsAge(activity, 1) &&
  (fitsAge(activity, 5) || activity.olderChild !== null);
const withOlderPart = activityWhere(each => fitsBoth(each) && each.ageMax < 5);
const withSmallParts = activityWhere(
  each => fitsAge(each, 5) && each.hazards.includes('W-small'),
);

const handledByChildren = ({supplies}) =>
  supplies
    .filter(({adultOnly}) => !adultOnly)
    .flatMap(({materialId, alternatives}) => [materialId, ...alternatives])
    .map(materialOf);

test('a 14-month-old and a 5-year-old get six suggestions, all safe for the younger', async ({
  app,
  page,
}) => {
  await app.launch(familyOf({children}));
  await app.tap('Switch child: Mia, 5');
  await app.tap('Together', 'radio');
  await app.tap('Leo, Age 1', 'checkbox');
  await app.closeSheetWith('Done');

  const picks = await app.activitiesIn('For You');
  expect(picks.filter(fitsBoth)).toHaveLength(6);
  expect(
    picks.flatMap(handledByChildren).filter(({minAge}) => minAge > 1),
  ).toEqual([]);
  expect(picks.flatMap(({hazards}) => hazards)).not.toContain('W-small');

  await page.reload();
  await expect(
    app.control('Switch child: Together, Mia and Leo'),
  ).toBeVisible();
});

test('choosing one child again brings back picks for their age alone', async ({
  app,
}) => {
  await app.launch(togetherOf({children}));
  await app.tap(/^Switch child/);
  await app.tap('One child', 'radio');
  await app.tap('Mia, Age 5', 'radio');

  await expect(app.control('Switch child: Mia, 5')).toBeVisible();
  const picks = await app.activitiesIn('For You');
  expect(picks.filter(pick => fitsAge(pick, 5))).toHaveLength(6);
});

test('a low rating from either child holds an activity back for both', async ({
  app,
}) => {
  const [hers, his, ...others] = activities.filter(
    each => fitsBoth(each) && each.durationMin <= 10,
  );
  const history = [
    entryOf(mia, hers, 10, {rating: 2}),
    entryOf(leo, his, 10, {rating: 1}),
  ];
  await app.launch(togetherOf({children, history}));
  await app.tap('See all: Quick Activities');

  await expect(app.control('Back')).toBeVisible();
  expect(idsOf(await app.everyListed())).toEqual(idsOf(others));
});

test('what is new to both comes first, then what is new to one', async ({
  app,
}) => {
  const [newToMia, newToBoth] = activities.filter(
    each => fitsAge(each, 1) && fitsAge(each, 5),
  );
  const known = activities.filter(
    each => fitsBoth(each) && each !== newToMia && each !== newToBoth,
  );
  const history = [
    entryOf(leo, newToMia, 10),
    ...known.flatMap(each => children.map(child => entryOf(child, each, 10))),
  ];
  await app.launch(togetherOf({children, history}));

  await expect(app.cards('For You')).toContainText([
    'New for everyone',
    'New for Mia',
    'Not played lately',
  ]);
  const picks = await app.activitiesIn('For You');
  expect(picks.slice(0, 2)).toEqual([newToBoth, newToMia]);
});

test('an activity says by name who does what', async ({app}) => {
  await app.launch(togetherOf({children}));
  await app.openActivity(withOlderPart);

  const parts = app.group('Who does what');
  await expect(parts).toContainText(`Mia${withOlderPart.olderChild}`);
  await expect(parts).toContainText('LeoPlay it as the steps say.');
});

test('completing starts with everyone ticked, and gives each an entry', async ({
  app,
}) => {
  await app.launch(togetherOf({children}));
  await app.openActivity(withOlderPart);
  await app.tap('Mark complete');
  await expect(app.control('Mia', 'checkbox')).toBeChecked();
  await expect(app.control('Leo', 'checkbox')).toBeChecked();
  await app.tap('Save');

  await expect(
    app.text('Well played! Saved to History for Mia and Leo'),
  ).toBeVisible();
  await app.tap('Back');
  await app.goTo('Children');
  await expect(app.control('Mia, Age 5, Played 1 time')).toBeVisible();
  await expect(app.control('Leo, Age 1, Played 1 time')).toBeVisible();
});

test('a small-parts warning names the toddler even when he is not playing', async ({
  app,
}) => {
  const warning = 'Keep the small pieces away from Leo, who is under 3.';
  await app.launch(familyOf({children}));
  await app.openActivity(withSmallParts);
  await expect(app.group('Play safe')).toContainText(warning);

  await app.tap('Start playing');
  await expect(app.heading('Before you start')).toBeVisible();
  await expect(app.group('Play safe')).toContainText(warning);
});

test('an activity too old for the younger is marked on its card and its page', async ({
  app,
}) => {
  const mark = `For ages ${withSmallParts.ageMin}+`;
  await app.launch(togetherOf({children}));
  await app.search(withSmallParts.title);
  await expect(app.card(withSmallParts)).toContainText(mark);

  await app.card(withSmallParts).click();
  await expect(
    app.text(`${mark}. Save this one until Leo is older.`),
  ).toBeVisible();
  await expect(app.group('Who does what')).toContainText('LeoToo young');
});
