import {
  activities,
  childAged,
  entryOf,
  familyOf,
  fitsAge,
} from '../support/families';
import {expect, test} from './support/app';

const mia = childAged('Mia', 4);
const leo = childAged('Leo', 2);
const games = activities.filter(activity => fitsAge(activity, 4));
const titles = games.map(({title}) => title);

/** Today, twice yesterday, last Saturday, and May 27. */
const played = [0, 1, 1, 4, 20]
  .map((ago, at) => entryOf(mia, games[at], ago))
  .reverse();

async function openHistory(app, history = played) {
  await app.launch(familyOf({children: [mia, leo], history}));
  await app.goTo('History');
}

test('entries are grouped by day, newest first, and open their activity', async ({
  app,
  page,
}) => {
  await openHistory(app);
  await expect(page.getByRole('heading').or(app.entries())).toContainText([
    'Today',
    titles[0],
    'Yesterday',
    titles[1],
    titles[2],
    'Saturday, June 12',
    titles[3],
    'Thursday, May 27',
    titles[4],
  ]);

  await app.entries().nth(3).click();
  await expect(app.heading(titles[3])).toBeVisible();
});

test('the streaks, the total and the days this week are for the chosen child', async ({
  app,
}) => {
  await openHistory(app, [...played, entryOf(leo, games[5], 2)]);
  for (const tile of ['Day streak: 2', 'Best streak: 2', 'Completed: 5']) {
    await expect(app.group(tile)).toBeVisible();
  }
  await expect(app.text('2 days played this week')).toBeVisible();

  await app.tap('Switch child: Mia, 4');
  await app.tap('Leo, Age 2', 'radio');
  await expect(app.text('1 day played this week')).toBeVisible();
  await expect(app.entries()).toHaveAccessibleName(titles[5]);
});

test('after a gap, the best streak stands and nobody is scolded', async ({
  app,
}) => {
  await openHistory(
    app,
    [20, 21, 22].map(ago => entryOf(mia, games[0], ago)),
  );
  await expect(app.group('Day streak: 0')).toBeVisible();
  await expect(app.group('Best streak: 3')).toBeVisible();
  await expect(app.text('Play whenever it suits you this week.')).toBeVisible();
});

test('the calendar marks the days played, and a tap shows that day', async ({
  app,
}) => {
  await openHistory(app);
  await expect(app.control(/activit(y|ies)$/, 'radio')).toHaveText([
    '12',
    '15',
    '16',
  ]);
  await expect(app.control('Thursday, June 17', 'radio')).toBeDisabled();

  await app.tap('Tuesday, June 15, 2 activities', 'radio');
  await expect(app.entries()).toHaveCount(2);
  await expect(app.entries()).toContainText([titles[1], titles[2]]);
  await expect(app.entries().first()).toBeInViewport();

  await app.tap('Previous month');
  await expect(app.heading('May 2027')).toBeVisible();
  await app.tap('Thursday, May 27, 1 activity', 'radio');
  await expect(app.entries()).toHaveAccessibleName(titles[4]);
  await app.tap('All days');
  await expect(app.entries()).toHaveCount(5);
});

test('Log play finds an activity by search, and records it for yesterday', async ({
  app,
}) => {
  await openHistory(app, []);
  await app.tap('Log play');
  await app.openActivity(games[9]);
  await expect(app.control('Today', 'radio')).toBeChecked();
  await app.tap('Yesterday', 'radio');
  await expect(app.control('Date played', 'textbox')).toHaveValue('2027-06-15');
  await app.closeSheetWith('Save');

  await expect(app.heading('Yesterday')).toBeVisible();
  await expect(app.entries()).toHaveAccessibleName(titles[9]);
  await expect(app.group('Day streak: 1')).toBeVisible();
});

test("Log play starts on the calendar's day, and shows the entry whichever date is picked", async ({
  app,
}) => {
  await openHistory(app);
  await app.tap('Thursday, June 10', 'radio');
  await expect(app.text('Nothing logged for this day.')).toBeVisible();
  await app.tap('Log play');
  await app.openActivity(games[9]);
  await expect(app.control('Date played', 'textbox')).toHaveValue('2027-06-10');

  await app.control('Date played', 'textbox').fill('2027-06-09');
  await app.closeSheetWith('Save');
  await expect(
    app.control('Wednesday, June 9, 1 activity', 'radio'),
  ).toBeVisible();
  await expect(app.control(titles[9])).toBeVisible();
});

test('an entry whose activity has gone is kept, and still counts', async ({
  app,
}) => {
  await openHistory(app, [entryOf(mia, {id: 'long-gone'}, 0, {rating: 4})]);
  await expect(app.entries()).toHaveAccessibleName(
    'Activity no longer available, 4 stars',
  );
  await expect(app.group('Day streak: 1')).toBeVisible();

  await app.entries().click();
  await expect(app.heading('Edit entry')).toBeVisible();
});

test('a long history scrolls all the way to its first entry', async ({
  app,
  page,
}) => {
  const recent = Array.from({length: 130}, (_, at) =>
    entryOf(mia, games[0], Math.floor(at / 5)),
  );
  await openHistory(app, [entryOf(mia, games[1], 400), ...recent]);
  await app.entries().first().hover();

  const scrollOn = async () => {
    await page.mouse.wheel(0, 2000);
    return app.heading('May 12, 2026').isVisible();
  };
  await expect.poll(scrollOn, {intervals: [50], timeout: 60_000}).toBe(true);
  await expect(app.entries().last()).toHaveAccessibleName(titles[1]);
});
