import {
  activityWhere,
  childAged,
  entryOf,
  familyOf,
  fitsAge,
  NOW,
} from '../support/families';
import {expect, test} from './support/app';

const sam = childAged('Sam', 7);
const game = activityWhere(activity => fitsAge(activity, 7));

async function openHistoryAt(app, now, timestamps) {
  const history = timestamps.map(completedAt =>
    entryOf(sam, game, 0, {completedAt}),
  );
  await app.launch(familyOf({children: [sam], history}), new Date(now));
  await app.goTo('History');
}

async function logPlay(app) {
  await app.tap('Log play');
  await app.openActivity(game);
}

test('left in the background from Monday to Wednesday, the streak is 0 and the date is Wednesday', async ({
  app,
}) => {
  await openHistoryAt(app, '2027-06-14T18:00-07:00', [
    '2027-06-14T10:00-07:00',
  ]);
  await expect(app.group('Day streak: 1')).toBeVisible();

  await app.sendToBackground();
  await app.resumeAt(NOW);
  await expect(app.group('Day streak: 0')).toBeVisible();
  await expect(app.heading('Monday, June 14')).toBeVisible();
  await logPlay(app);
  await expect(app.control('Date played', 'textbox')).toHaveValue('2027-06-16');
});

test('a child turns a year older at midnight on the first of the birth month', async ({
  app,
  page,
}) => {
  await app.launch(
    familyOf({children: [childAged('Mia', 4, 0)]}),
    new Date('2027-05-31T23:30-07:00'),
  );
  await expect(app.control('Switch child: Mia, 3')).toBeVisible();

  await page.clock.fastForward('31:00');
  await expect(app.control('Switch child: Mia, 4')).toBeVisible();
});

test('two days of play in Singapore are still two days in Los Angeles', async ({
  app,
}) => {
  await openHistoryAt(app, NOW, [
    '2027-06-09T18:00+08:00',
    '2027-06-10T09:00+08:00',
  ]);
  await expect(app.group('Best streak: 2')).toBeVisible();
});

test.describe('in London', () => {
  test.use({timezoneId: 'Europe/London'});

  test('a streak runs across the night that the clocks go forward', async ({
    app,
  }) => {
    await openHistoryAt(app, '2026-03-30T12:00+01:00', [
      '2026-03-28T23:30+00:00',
      '2026-03-29T23:30+01:00',
      '2026-03-30T00:30+01:00',
    ]);
    await expect(app.group('Day streak: 3')).toBeVisible();
  });
});

test.describe('in Berlin', () => {
  test.use({timezoneId: 'Europe/Berlin'});

  test('just after a 23-hour day, Yesterday is that day', async ({app}) => {
    await openHistoryAt(app, '2023-03-27T00:30+02:00', []);
    await logPlay(app);
    await app.tap('Yesterday', 'radio');
    await app.closeSheetWith('Save');
    await expect(
      app.control('Sunday, March 26, 1 activity', 'radio'),
    ).toBeVisible();
  });
});
