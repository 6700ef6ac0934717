import {
  activities,
  activityWhere,
  childAged,
  entryOf,
  familyOf,
  fitsAge,
  idsOf,
} from '../support/families';
import {expect, test} from './support/app';

const mia = childAged('Mia', 4);
const leo = childAged('Leo', 1);

const running = activityWhere(
  ({category, setting, skills}) =>
    category === 'Move' && setting === 'outdoor' && skills.length === 2,
);
const making = activityWhere(
  ({category, setting, skills}) =>
    category === 'Make' &&
    setting === 'indoor' &&
    !skills.some(skill => running.skills.includes(skill)),
);

const history = [
  entryOf(mia, running, 0, {rating: 5}),
  entryOf(mia, running, 1, {rating: 4}),
  entryOf(mia, running, 7),
  entryOf(mia, making, 49, {rating: 3}),
  entryOf(mia, {id: 'long-gone'}, 70, {rating: 2}),
  entryOf(leo, making, 0, {rating: 5}),
];

const chart = (app, title) => app.group(title).getByRole('img');

/** Leo stays selected, so that whatever shows is down to the profile. */
async function openProfile(app, child) {
  await app.launch(familyOf({children: [leo, child], history}));
  await app.goTo('Children');
  await app.tap(new RegExp(`^${child.name}, Age`));
}

test('a profile gives the average rating, and a text equivalent for each chart', async ({
  app,
}) => {
  await openProfile(app, mia);

  await expect(app.group('Completed: 5')).toBeVisible();
  await expect(app.group('Average rating: 3.5')).toBeVisible();
  const often = `(${running.skills.join('|')}): 3 times`;
  await expect(chart(app, 'Top skills practiced')).toHaveAccessibleName(
    new RegExp(`^${often}. ${often}. (${making.skills.join('|')}): 1 time$`),
  );
  await expect(chart(app, 'Indoor and outdoor')).toHaveAccessibleName(
    'Indoor: 25%. Outdoor: 75%. Either: 0%',
  );
  await expect(chart(app, 'Kinds of play')).toHaveAccessibleName(
    /^Move: 3 times\. Make: 1 time(\. [\w ]+: 0 times){6}$/,
  );
  await expect(chart(app, 'Play per week')).toHaveAccessibleName(
    /^Week of Apr 26: 1 time\. (Week of May \d+: 0 times\. ){5}Week of Jun 7: 1 time\. Week of Jun 14: 2 times$/,
  );
  await expect(app.control(/^Happy birthday month/)).toBeHidden();
});

test('Most loved shows what was rated highly, and opens it', async ({app}) => {
  await openProfile(app, mia);
  await expect(app.cards('Most loved')).toHaveText([
    /4\.5 stars · played 3 times/,
  ]);

  await app.cards('Most loved').click();
  await expect(app.heading(running.title)).toBeVisible();
});

test('an untried category opens its activities that fit that child', async ({
  app,
}) => {
  await openProfile(app, mia);
  await expect(app.group('Not yet tried').getByRole('button')).toHaveCount(6);
  await expect(app.control('Move')).toBeHidden();

  await app.tap('Discover');
  await expect(app.text('Right for Mia')).toBeVisible();
  expect(idsOf(await app.everyListed())).toEqual(
    idsOf(
      activities.filter(
        each => each.category === 'Discover' && fitsAge(each, 4),
      ),
    ),
  );
});

test('in a birthday month, the profile shows what has newly come into range', async ({
  app,
}) => {
  await openProfile(app, childAged('Sam', 6, 0));
  await expect(app.text(/^Insights will grow here/)).toBeVisible();

  await app.tap(/^Happy birthday month.* new at age 6$/);
  await expect(app.heading('New this year')).toBeVisible();
  expect(idsOf(await app.everyListed())).toEqual(
    idsOf(activities.filter(({ageMin}) => ageMin === 6)),
  );
});
