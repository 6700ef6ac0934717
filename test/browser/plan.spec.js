import {
  activities,
  childAged,
  entryOf,
  familyOf,
  fitsAge,
  goesStepByStep,
  togetherOf,
} from '../support/families';
import {expect, test} from './support/app';

const mia = childAged('Mia', 4);

const minutesOf = plan =>
  plan.reduce(
    (sum, {setupMin, durationMin}) => sum + setupMin + durationMin,
    0,
  );
const isFor = moment => activity => activity.moments.includes(moment);

async function planShown(app) {
  await expect(app.heading('Your plan')).toBeVisible();
  return app.activitiesIn('Your plan');
}

async function openPlan(app, family = familyOf({children: [mia]})) {
  await app.launch(family);
  await app.tap(/^Fill the time/);
  return planShown(app);
}

function expectToFill(plan, minutes) {
  const settings = plan.map(({setting}) => setting);
  expect([2, 3, 4, 5]).toContain(new Set(plan).size);
  expect(minutesOf(plan)).toBeGreaterThanOrEqual(minutes * 0.75);
  expect(minutesOf(plan)).toBeLessThanOrEqual(minutes);
  expect(settings).not.toEqual(expect.arrayContaining(['indoor', 'outdoor']));
  expect(plan.some(isFor('car')) || plan.some(isFor('bath'))).toBe(false);
  expect(new Set(plan.map(({category}) => category)).size).toBeGreaterThan(1);
  expect(plan.filter(({mess}) => mess !== 'low').length).toBeLessThan(2);
  const lively = plan.filter(isFor('energy'));
  expect(plan.slice(0, lively.length)).toEqual(lively);
}

async function playThrough(app, activity) {
  await expect(app.heading(activity.title)).toBeVisible();
  await app.tap("We're ready");
  const turns = goesStepByStep(activity)
    ? activity.steps.slice(1).map(() => 'Next step')
    : ["I've read them"];
  for (const button of [...turns, 'Finish']) {
    await app.tap(button);
  }
  await app.closeSheetWith('Save');
}

test('each length gets a plan that fills it and never overruns', async ({
  app,
}) => {
  await openPlan(app);
  for (const minutes of [20, 30, 45, 60, 90]) {
    await app.control(`${minutes} minutes`, 'radio').check();
    const plan = await planShown(app);
    expectToFill(plan, minutes);
    expect(plan.filter(activity => !fitsAge(activity, 4))).toEqual([]);
    await expect(app.group('Your plan')).toContainText(
      `${plan.length} activities · ${minutesOf(plan)} of ${minutes} min`,
    );
  }
});

test('a plan is true to the children playing together and to the filters', async ({
  app,
}) => {
  await app.launch(togetherOf({children: [mia, childAged('Leo', 2)]}));
  await app.filterBy('Outdoor', 'Low');
  await app.tap(/^Fill the time/);

  const plan = await planShown(app);
  expectToFill(plan, 30);
  for (const activity of plan) {
    expect(fitsAge(activity, 2)).toBe(true);
    expect(fitsAge(activity, 4) || activity.olderChild !== null).toBe(true);
    expect(activity.setting).not.toBe('indoor');
    expect(activity.mess).toBe('low');
  }
});

test('bath games make a plan once Bath time is chosen', async ({app}) => {
  await app.launch(familyOf({children: [mia]}));
  await app.tap('Bath time', 'checkbox');
  await app.tap(/^Fill the time/);

  const plan = await planShown(app);
  expect(plan.length).toBeGreaterThan(1);
  expect(plan.filter(isFor('bath'))).toEqual(plan);
});

test('any activity can be swapped, and the one supply list follows', async ({
  app,
}) => {
  await openPlan(app);
  await app.control('90 minutes', 'radio').check();

  for (const unwanted of await planShown(app)) {
    const kept = (await planShown(app)).filter(each => each !== unwanted);
    await app.tap(`Swap ${unwanted.title}`);
    await expect(app.card(unwanted)).toBeHidden();

    const plan = await planShown(app);
    expect(plan).toEqual(expect.arrayContaining(kept));
    expectToFill(plan, 90);
    const supplies = plan.flatMap(activity => activity.supplies);
    const list = app.group("You'll need");
    await expect(list.getByRole('checkbox')).toHaveCount(
      new Set(supplies.map(({materialId}) => materialId)).size,
    );
    const words = await list.textContent();
    expect(supplies.filter(({label}) => !words.includes(label))).toEqual([]);
  }
});

test('a plan keeps its swaps while the parent looks at an activity and pins it', async ({
  app,
}) => {
  const [unwanted, liked] = await openPlan(app);
  await app.tap(`Swap ${unwanted.title}`);
  await expect(app.card(unwanted)).toBeHidden();
  const plan = await planShown(app);

  await app.card(liked).click();
  await app.tap('Pin to Favorites');
  await app.tap('Back');
  expect(await planShown(app)).toEqual(plan);
});

test('Play all plays each in turn, even with a reload after each, and records them all', async ({
  app,
  page,
}) => {
  const plan = await openPlan(app);
  await app.tap('Play all');
  await playThrough(app, plan[0]);

  for (const activity of plan.slice(1)) {
    await expect(app.heading(activity.title)).toBeVisible();
    await page.reload();
    await app.tap(/^Carry on playing/);
    await playThrough(app, activity);
  }

  await expect(app.heading('For You')).toBeVisible();
  await expect(app.control(/^Carry on playing/)).toBeHidden();
  await app.goTo('History');
  await expect(app.entries()).toContainText(
    plan.map(({title}) => title).reverse(),
  );
});

test('an activity in a plan can be skipped without recording it', async ({
  app,
}) => {
  const [, second] = await openPlan(app);
  await app.tap('Play all');
  await app.tap(`Skip to ${second.title}`);

  await expect(app.heading(second.title)).toBeVisible();
  expect(await app.stored('history')).toBeNull();
});

test('when holds leave too little, it says so and offers what fits', async ({
  app,
}) => {
  const games = activities.filter(activity => fitsAge(activity, 4));
  const left = games.find(
    each =>
      minutesOf([each]) === 25 && goesStepByStep(each) && !isFor('car')(each),
  );
  const history = games
    .filter(game => game !== left)
    .map(game => entryOf(mia, game, 20, {rating: 2}));

  expect(await openPlan(app, familyOf({children: [mia], history}))).toEqual([
    left,
  ]);
  await expect(app.text(/^Too little fits/)).toBeVisible();
  await app.tap('20 minutes', 'radio');
  await expect(app.heading('Nothing fits in 20 minutes')).toBeVisible();
});
