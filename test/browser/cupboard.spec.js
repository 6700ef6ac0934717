import {
  activities,
  activityWhere,
  childAged,
  familyOf,
  fitsAge,
  idsOf,
  materialOf,
  materials,
} from '../support/families';
import {expect, test} from './support/app';

const children = [childAged('Mia', 4)];
const basics = idsOf(materials.filter(({basic}) => basic));
const extra = materials.find(({basic, group}) => !basic && group === 'craft');

const choicesFor = ({materialId, alternatives}) => [
  materialId,
  ...alternatives,
];
const lacking = ({supplies}, owned) =>
  supplies.filter(
    supply =>
      !supply.optional && !choicesFor(supply).some(id => owned.includes(id)),
  );
const sizeWith = owned =>
  `${activities.filter(each => lacking(each, owned).length === 0).length} activities`;

test('the cupboard starts from the basics in one tap, and is kept', async ({
  app,
  page,
}) => {
  await app.launch(familyOf({children}));
  await app.goTo('Settings');
  await app.tap(/^My cupboard/);
  await app.tap('Add the basics');
  await expect(page.getByRole('checkbox', {checked: true})).toHaveCount(
    basics.length,
  );
  await app.group('Craft').getByRole('checkbox', {name: extra.label}).click();
  await expect(app.text(`${basics.length + 1} things at home`)).toBeVisible();
  await app.tap(materialOf(basics[0]).label, 'checkbox');
  await expect(app.text(`${basics.length} things at home`)).toBeVisible();

  await page.reload();
  await app.goTo('Settings');
  await app.tap(`My cupboard. ${basics.length} things at home`);
  await expect(app.control(extra.label, 'checkbox')).toBeChecked();
  await expect(
    app.control(materialOf(basics[0]).label, 'checkbox'),
  ).not.toBeChecked();
});

test('the cupboard can be set up from Filters, which keeps what was chosen', async ({
  app,
}) => {
  await app.launch(familyOf({children}));
  await app.tap('Filters');
  await app.tap('Indoor', 'checkbox');
  await app.tap('Set up my cupboard');
  await app.tap('Add the basics');
  await app.tap('Back');

  await expect(app.control('Indoor', 'checkbox')).toBeChecked();
  await app.tap('Use my cupboard', 'checkbox');
  await app.closeSheetWith('Apply');
  await expect(app.control('Filters, 2 active')).toBeVisible();
});

test('the cupboard fills the materials filter in one tap, and survives Reset', async ({
  app,
}) => {
  await app.launch(familyOf({children, cupboard: basics}));
  await app.tap('Filters');
  await app.tap('Use my cupboard', 'checkbox');
  await expect(
    app.control('Only show activities I have materials for', 'checkbox'),
  ).toBeChecked();
  await expect(
    app.control(materialOf(basics[0]).label, 'checkbox'),
  ).toBeChecked();
  await expect(app.control(extra.label, 'checkbox')).not.toBeChecked();

  await app.tap('Reset');
  await expect(app.listSize(app.sheet)).toHaveText(
    `${activities.length} activities`,
  );
  await app.tap('Use my cupboard', 'checkbox');
  await app.closeSheetWith('Apply');
  await expect(app.listSize()).toHaveText(sizeWith(basics));
});

test('a filter that uses the cupboard follows an edit to it', async ({app}) => {
  const {materialId} = activities
    .map(each => lacking(each, basics))
    .find(({length}) => length === 1)[0];
  await app.launch(familyOf({children, cupboard: basics}));
  await app.tap('Filters');
  await app.tap('Use my cupboard', 'checkbox');
  await app.closeSheetWith('Edit cupboard');
  await app.tap(materialOf(materialId).label, 'checkbox');
  await app.tap('Back');

  await expect(app.control('Use my cupboard', 'checkbox')).toBeChecked();
  await app.closeSheetWith('Apply');
  await expect(app.listSize()).toHaveText(sizeWith([...basics, materialId]));
});

test('an activity shows which alternative the home has', async ({app}) => {
  const activity = activityWhere(
    ({supplies}) => supplies[0]?.alternatives.length > 1,
  );
  const [{label, alternatives}] = activity.supplies;
  await app.launch(familyOf({children, cupboard: [alternatives[1]]}));
  await app.openActivity(activity);

  const supply = app.group("You'll need").getByRole('checkbox').first();
  await expect(supply).toContainText(label);
  await expect(supply).toContainText(
    `In your cupboard: ${materialOf(alternatives[1]).label}`,
    {ignoreCase: true},
  );
});

test('with the filter on, activities one thing short are set apart and name the thing', async ({
  app,
}) => {
  await app.launch(familyOf({children, cupboard: basics}));
  await expect(app.heading('All Activities')).toBeVisible();
  await expect(app.group('One thing short')).toBeHidden();
  await app.filterBy('Use my cupboard');

  await expect(app.cards('One thing short')).toHaveCount(6);
  for (const activity of await app.activitiesIn('One thing short')) {
    const words = await app.card(activity, 'One thing short').textContent();
    const named = materials.find(({label}) =>
      words.toLowerCase().endsWith(`just needs ${label.toLowerCase()}`),
    );
    expect(fitsAge(activity, 4)).toBe(true);
    expect(lacking(activity, basics)).not.toEqual([]);
    expect(lacking(activity, [...basics, named.id])).toEqual([]);
  }

  await app.tap('See all: One thing short');
  await expect(app.cards().first()).toContainText('Just needs');
});
