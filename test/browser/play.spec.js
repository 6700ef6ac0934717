import {
  activityWhere,
  childAged,
  familyOf,
  fitsAge,
  goesStepByStep,
  NOW,
} from '../support/families';
import {expect, test} from './support/app';

const game = activityWhere(
  each =>
    goesStepByStep(each) &&
    fitsAge(each, 4) &&
    each.supplies.length > 0 &&
    each.steps.length > 3 &&
    each.durationMin === 15,
);
const CARRY_ON = `Carry on playing. ${game.title}`;

const minutesOn = minutes => new Date(NOW.getTime() + minutes * 60_000);
const stepTick = (app, step) =>
  app.control(new RegExp(`^Step ${step},`), 'checkbox');
const supplyTick = app =>
  app.group("You'll need").getByRole('checkbox').first();

async function expectStep(app, step) {
  await expect(app.control('Step', 'progressbar')).toHaveText(
    `${step} / ${game.steps.length}`,
  );
  await expect(app.text(game.steps[step - 1])).toBeVisible();
}

async function playUpTo(app, step) {
  await app.tap('Start playing');
  await app.tap("We're ready");
  for (let at = 1; at < step; at++) {
    await app.tap('Next step');
  }
  await expectStep(app, step);
}

test.beforeEach(async ({app}) => {
  await app.launch(familyOf({children: [childAged('Mia', 4)]}));
  await app.openActivity(game);
});

test('play mode shows supplies and safety, then one large step at a time', async ({
  app,
}) => {
  await app.tap('Start playing');
  await expect(app.heading('Before you start')).toBeVisible();
  await expect(supplyTick(app)).toContainText(game.supplies[0].label);
  await expect(app.group('Play safe')).toContainText(game.safety[0]);
  await expect(app.text(game.steps[0])).toBeHidden();

  await app.tap("We're ready");
  await app.tap('Next step');
  await expectStep(app, 2);
  await expect(app.text(game.steps[0])).toBeHidden();
  const typeSize = await app
    .text(game.steps[1])
    .evaluate(step => parseFloat(window.getComputedStyle(step).fontSize));
  expect(typeSize).toBeGreaterThanOrEqual(28);
  for (const button of ['Back', 'Next step']) {
    const {height} = await app.control(button).boundingBox();
    expect(height).toBeGreaterThanOrEqual(56);
  }

  await app.tap('Back');
  await expectStep(app, 1);
});

test('a step has something to say, easier and harder ways, and safety a tap away', async ({
  app,
}) => {
  await playUpTo(app, 1);
  await expect(app.group('You could say')).toContainText(game.say[0]);
  await app.tap('Make it easier', 'checkbox');
  await expect(app.text(game.easier)).toBeInViewport();
  await app.tap('Make it harder', 'checkbox');
  await expect(app.text(game.harder)).toBeInViewport();

  await app.tap('Safety reminders');
  await expect(app.sheet).toContainText(game.safety[0]);
});

test("ticks are shared between an activity's page and play mode", async ({
  app,
}) => {
  await supplyTick(app).click();
  await stepTick(app, 1).click();
  await app.tap('Start playing');
  await expect(app.heading('Before you start')).toBeVisible();
  await expect(supplyTick(app)).toBeChecked();
  await app.tap("We're ready");
  await expectStep(app, 2);

  await app.tap('Next step');
  await app.tap('Leave play mode');
  await expect(stepTick(app, 2)).toBeChecked();
  await expect(stepTick(app, 3)).not.toBeChecked();
});

test('after a reload in the middle, Explore carries on from the same step', async ({
  app,
  page,
}) => {
  await supplyTick(app).click();
  await playUpTo(app, 3);
  await page.reload();
  await app.tap(CARRY_ON);
  await expectStep(app, 3);

  await app.tap('Leave play mode');
  await app.openActivity(game);
  await expect(supplyTick(app)).toBeChecked();
  await expect(stepTick(app, 2)).toBeChecked();
});

test('starting again always passes the safety reminders', async ({app}) => {
  await playUpTo(app, 2);
  await app.tap('Leave play mode');
  await app.tap('Start playing');
  await expect(app.heading('Before you start')).toBeVisible();
});

test('the offer to carry on can be turned down', async ({app}) => {
  await stepTick(app, 1).click();
  await app.tap('Back');
  await app.tap('Clear search');
  await app.tap(`Stop playing ${game.title}`);
  await expect(app.control(CARRY_ON)).toBeHidden();
});

test('the offer to carry on, and the ticks, are gone the next day', async ({
  app,
}) => {
  await stepTick(app, 1).click();
  await app.tap('Back');
  await app.tap('Clear search');
  await expect(app.control(CARRY_ON)).toBeVisible();

  await app.sendToBackground();
  await app.resumeAt(minutesOn(17 * 60));
  await expect(app.control(CARRY_ON)).toBeHidden();
  await app.openActivity(game);
  await expect(stepTick(app, 1)).not.toBeChecked();
});

test('three taps from the last step record a rated completion, with a celebration', async ({
  app,
  page,
}) => {
  await playUpTo(app, game.steps.length);
  // The celebration is brief, so the page watches for it.
  const seen = await page.evaluateHandle(() => {
    const sighting = {celebration: false};
    new window.MutationObserver(() => {
      sighting.celebration ||=
        document.querySelector('[data-testid=celebration]') !== null;
    }).observe(document.body, {childList: true, subtree: true});
    return sighting;
  });

  await app.tap('Finish');
  await app.tap('5 stars', 'radio');
  await app.tap('Save');

  await expect.poll(() => seen.jsonValue()).toEqual({celebration: true});
  await expect(page.getByTestId('celebration')).toBeHidden();
  await expect(stepTick(app, 1)).not.toBeChecked();
  await app.tap('Back');
  await app.tap('Clear search');
  await expect(app.heading('For You')).toBeVisible();
  await expect(app.control(CARRY_ON)).toBeHidden();
  await app.goTo('History');
  await expect(app.entries()).toHaveAccessibleName(`${game.title}, 5 stars`);
});

test('a failed save at the end keeps the rating and note, and a second try saves once', async ({
  app,
}) => {
  await playUpTo(app, game.steps.length);
  await app.tap('Finish');
  await app.tap('4 stars', 'radio');
  await app.control('Note', 'textbox').fill('Asked for it twice');
  await app.failNextWrite();
  await app.tap('Save');

  await expect(app.sheet.getByRole('alert')).toHaveText(
    "Couldn't save, try again",
  );
  await expect(app.control('4 stars', 'radio')).toBeChecked();
  await expect(app.control('Note', 'textbox')).toHaveValue(
    'Asked for it twice',
  );
  expect(await app.stored('history')).toBeNull();

  await app.closeSheetWith('Save');
  expect(await app.stored('history')).toMatchObject([
    {activityId: game.id, rating: 4, note: 'Asked for it twice'},
  ]);
});

test('the timer stays right across the background and a reload', async ({
  app,
  page,
}) => {
  const timer = page.getByRole('timer');
  await playUpTo(app, 1);
  await expect(timer).toBeHidden();
  await page.clock.setFixedTime(minutesOn(10));
  await app.tap('15 min silent timer');
  await expect(timer).toHaveText('15:00');

  await app.sendToBackground();
  await page.clock.setFixedTime(minutesOn(16.5));
  await app.bringToFront();
  await expect(timer).toHaveText('8:30');

  await page.reload();
  await app.tap(CARRY_ON);
  await expect(timer).toHaveText('8:30');
  await page.clock.setFixedTime(minutesOn(25));
  await expect(app.text("Time's up")).toBeVisible();
  await app.tap('Stop timer');
  await expect(app.control('15 min silent timer')).toBeVisible();
});
