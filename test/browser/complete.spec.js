import {
  activityWhere,
  childAged,
  familyOf,
  fitsAge,
  togetherOf,
} from '../support/families';
import {expect, test} from './support/app';

const children = [childAged('Mia', 4), childAged('Leo', 2)];
const game = activityWhere(each => fitsAge(each, 2) && fitsAge(each, 4));

async function markComplete(app, family = familyOf({children})) {
  await app.launch(family);
  await app.openActivity(game);
  await app.tap('Mark complete');
}

test('Save tapped twice makes one entry per child', async ({app}) => {
  await markComplete(app, togetherOf({children}));
  await app.control('Save').dblclick();

  await expect(app.sheet).toHaveCount(0);
  await expect(app.control('Start playing')).toBeVisible();
  expect(await app.stored('history')).toMatchObject(
    children.map(({id}) => ({childId: id, rating: null, note: null})),
  );
});

test('a note of 279 letters and a family emoji is saved whole, and one letter more is refused', async ({
  app,
}) => {
  const note = `${'a'.repeat(279)}👨‍👩‍👧‍👦`;
  await markComplete(app);
  await app.control('Note', 'textbox').fill(`${note}a`);
  await app.tap('Save');
  await expect(
    app.text('Keep the note to 280 characters or fewer'),
  ).toBeVisible();

  await app.control('Note', 'textbox').fill(note);
  await expect(app.text('280/280')).toBeVisible();
  await app.closeSheetWith('Save');
  await app.tap('Back');
  await app.goTo('History');
  await expect(app.entries()).toHaveAccessibleName(`${game.title}, ${note}`);
});

test('a future date, or nobody playing, is refused beside its field', async ({
  app,
}) => {
  await markComplete(app);
  await app.control('Date played', 'textbox').fill('2027-06-17');
  await app.tap('Save');
  await expect(app.text("The date can't be in the future")).toBeVisible();

  await app.tap('Today', 'radio');
  await app.tap('Mia', 'checkbox');
  await app.tap('Save');
  await expect(app.text('Choose at least one child')).toBeVisible();

  await app.tap('Leo', 'checkbox');
  await app.closeSheetWith('Save');
  expect(await app.stored('history')).toMatchObject([
    {
      childId: children[1].id,
      completedAt: expect.stringMatching(/^2027-06-16T15:.*-07:00$/),
    },
  ]);
});

test('a typed note is not thrown away without a question', async ({app}) => {
  await markComplete(app);
  await app.control('Note', 'textbox').fill('Showed Grandma how');
  await app.tap('Close');
  await app.tap('Keep editing');
  await expect(app.control('Note', 'textbox')).toHaveValue(
    'Showed Grandma how',
  );

  await app.tap('Close');
  await app.closeSheetWith('Discard');
  expect(await app.stored('history')).toBeNull();
});

test('with no child, Mark complete offers to add one and then carries on', async ({
  app,
}) => {
  await markComplete(app, familyOf());
  await app.tap('Add a child');
  await app.describeChild('Ada', 'May', 2024);
  await app.tap('Save');

  await expect(app.control('Ada', 'checkbox')).toBeChecked();
  await app.closeSheetWith('Save');
  const [ada] = await app.stored('children');
  expect(await app.stored('history')).toMatchObject([
    {childId: ada.id, activityId: game.id},
  ]);
});
