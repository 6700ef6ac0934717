import {
  activities,
  activityWhere,
  childAged,
  familyOf,
  fitsAge,
  mentions,
} from '../support/families';
import {expect, test} from './support/app';

const WHOLE_LIST = `${activities.length} activities`;

const uses = id => activity =>
  activity.supplies.some(({materialId, alternatives}) =>
    [materialId, ...alternatives].includes(id),
  );

/** Starts from an empty field, so that nothing of the last search is still showing. */
async function searchAfresh(app, query) {
  await app.search('');
  await expect(app.heading('For You')).toBeVisible();
  await app.search(query);
  await expect(app.heading('For You')).toBeHidden();
}

test.beforeEach(({app}) =>
  app.launch(familyOf({children: [childAged('Mia', 4)]})),
);

test('results follow the typing, with title hits first and the match highlighted', async ({
  app,
}) => {
  const field = app.control('Search activities', 'textbox');
  const firstHighlight = app.cards().first().getByTestId('highlight').first();
  await field.pressSequentially('pa');
  await expect(firstHighlight).toHaveText(/^pa$/i);
  await field.pressSequentially('int');
  await expect(firstHighlight).toHaveText(/^paint$/i);

  const inTitle = (await app.everyListed()).map(({title}) =>
    /\bpaint/i.test(title),
  );
  expect(inTitle.indexOf(false)).toBe(inTitle.lastIndexOf(true) + 1);

  await app.tap('Clear search');
  await expect(app.listSize()).toHaveText(WHOLE_LIST);
});

test('a new search starts at its best result, however far the last was scrolled', async ({
  app,
}) => {
  await searchAfresh(app, 'paper');
  await app.everyListed();
  await app.search('water');

  await expect(app.cards().first()).toContainText(/water/i);
  await expect(app.heading('Results')).toBeInViewport();
});

test('a single result is "1 activity"', async ({app}) => {
  const {title, description} = activityWhere(
    each => each.description.length < 150,
  );
  await app.search(`${title} ${description}`);
  await expect(app.listSize()).toHaveText('1 activity');
});

for (const [plain, ...variants] of [
  ["what's", 'what’s', 'WHATS '],
  ['paper', 'paper?', 'pápér'],
]) {
  test(`"${variants.join('" and "')}" find the same as "${plain}"`, async ({
    app,
  }) => {
    const resultsFor = async query => {
      await searchAfresh(app, query);
      return app.everyListed();
    };
    const expected = await resultsFor(plain);
    expect(expected).not.toEqual([]);
    for (const variant of variants) {
      expect(await resultsFor(variant), variant).toEqual(expected);
    }
  });
}

test('punctuation alone, or only spaces, shows the whole list', async ({
  app,
}) => {
  for (const query of ['(', '*', '   ']) {
    await searchAfresh(app, 'paper');
    await app.search(query);
    await expect(app.listSize()).toHaveText(WHOLE_LIST);
  }
});

test('nonsense finds nothing, and a search that is too long says so', async ({
  app,
}) => {
  await app.search('xqzvw plorkt');
  await expect(app.heading('No activities match')).toBeVisible();
  await expect(app.listSize()).toHaveText('0 activities');
  await expect(app.cards()).toHaveCount(0);

  await app.search('paper '.repeat(1000));
  await expect(app.text(/^That search is too long/)).toBeVisible();
});

test('a search that the filters empty offers to clear them, and keeps the words', async ({
  app,
}) => {
  await app.tap('In the car', 'checkbox');
  await app.search('cornstarch');
  await expect(app.heading('No activities match')).toBeVisible();

  await app.tap('Clear filters');
  await expect(app.heading('Results')).toBeVisible();
  await expect(app.cards().first()).toContainText(/cornstarch/i);
});

test('close matches sit under a compact "No activities match", and say how the words were read', async ({
  app,
}) => {
  await app.search('fingure paints');

  await expect(app.heading('No activities match')).toBeVisible();
  await expect(app.group('Close matches')).toContainText(
    /We read that as “finger paints?”/,
  );
  const best = app.cards('Close matches').first();
  await expect(best).toContainText(/finger paint/i);
  await expect(best).toBeInViewport({ratio: 1});
});

test('close matches follow fewer than five exact results, and never five or more', async ({
  app,
}) => {
  const rare = ['dinosaurs', 'puppets', 'rockets', 'trains', 'boats'].find(
    word => [1, 2, 3, 4].includes(activities.filter(mentions(word)).length),
  );
  await searchAfresh(app, rare);
  await expect(app.group('Close matches')).toBeVisible();
  const exact = await app.everyListed();
  const close = await app.activitiesIn('Close matches');
  expect(exact).toHaveLength(activities.filter(mentions(rare)).length);
  expect(await app.activitiesIn()).toEqual([...new Set([...exact, ...close])]);

  await searchAfresh(app, 'paper');
  await expect(app.heading('Results')).toBeVisible();
  await expect(app.group('Close matches')).toBeHidden();
});

test("a parent's own words put a good answer in the first three cards", async ({
  app,
}) => {
  const answers = {
    flashlights: uses('flashlight'),
    torch: uses('flashlight'),
    'washing up liquid': uses('dish-soap'),
    'hop scotch': ({title}) => /hopscotch/i.test(title),
    bakingsoda: uses('baking-soda'),
    'some ideas with chalk please': uses('chalk'),
    playdouhg: uses('playdough'),
    '18 months': activity => fitsAge(activity, 1),
    '5 mins': ({durationMin}) => durationMin <= 5,
    'road trip': ({moments}) => moments.includes('car'),
  };
  for (const [query, isGood] of Object.entries(answers)) {
    await searchAfresh(app, query);
    const firstThree = (await app.activitiesIn()).slice(0, 3);
    expect.soft(firstThree.some(isGood), query).toBe(true);
  }
});

test('the filters apply to close matches too', async ({app}) => {
  const messOfMatches = async () =>
    new Set((await app.activitiesIn('Close matches')).map(({mess}) => mess));
  await searchAfresh(app, 'paintting');
  expect(await messOfMatches()).toContain('medium');

  await app.filterBy('High');
  expect(await messOfMatches()).toEqual(new Set(['high']));
});

for (const thing of ['balloons', 'water beads']) {
  test(`a search for ${thing} says why they are left out, and offers games that fit`, async ({
    app,
  }) => {
    await app.search(thing);

    await expect(app.group('Left out for safety')).toContainText(
      new RegExp(`We leave out ${thing}.* because`),
    );
    const offered = await app.activitiesIn('Close matches');
    expect(offered).not.toEqual([]);
    expect(offered.filter(activity => !fitsAge(activity, 4))).toEqual([]);
  });
}
