import {childAged, familyOf, fitsAge} from '../support/families';
import {expect, test} from './support/app';

const JANUARY_2027 = new Date('2027-01-12T10:00:00-08:00');

const mia = childAged('Mia', 4);
const nameField = app => app.control('Name or nickname', 'textbox');

async function openProfile(app) {
  await app.launch(familyOf({children: [mia]}));
  await app.goTo('Children');
  await app.tap(/^Mia, Age 4/);
}

async function expectPicksFor(app, age) {
  await expect(app.cards('For You')).toHaveCount(6);
  const picks = await app.activitiesIn('For You');
  expect(picks.filter(pick => !fitsAge(pick, age))).toEqual([]);
}

test('a birth date next month is refused, and this month counts as age 1 with a note', async ({
  app,
}) => {
  await app.launch({}, JANUARY_2027);
  await app.describeChild('Bo', 'February', 2027);
  await app.tap('Save');
  await expect(app.text("The birth date can't be in the future")).toBeVisible();
  expect(await app.stored('children')).toBeNull();

  await app.describeChild('Bo', 'January', 2027);
  await app.tap('Save');
  await expectPicksFor(app, 1);
  await expect(app.text(/written for 12 months and up/)).toBeVisible();
});

test('a child born in December 2023 is 3 in January 2027, and a double tap adds her once', async ({
  app,
}) => {
  await app.launch({}, JANUARY_2027);
  await app.describeChild('Ada', 'December', 2023);
  await app.control('Save').dblclick();

  await app.goTo('Children');
  await expect(app.control('Ada, Age 3, Ready to play')).toHaveCount(1);
});

test('the form says what is missing, and counts an emoji as one of 30 characters', async ({
  app,
}) => {
  const longest = `${'é'.repeat(29)}👨‍👩‍👧‍👦`;
  await app.launch();
  await nameField(app).fill('   ');
  await app.tap('Save');
  await expect(app.text('Enter a name or nickname')).toBeVisible();
  await expect(app.text('Choose a birth month and year')).toBeVisible();

  await app.describeChild(`${longest}a`, 'May', 2024);
  await app.tap('Save');
  await expect(
    app.text('Keep the name to 30 characters or fewer'),
  ).toBeVisible();

  await nameField(app).fill(` ${longest} `);
  await app.tap('Save');
  await expect(app.control(`Switch child: ${longest}, 3`)).toBeVisible();
});

test('a failed save keeps what was typed, and a second try adds the child once', async ({
  app,
}) => {
  await app.launch();
  await app.describeChild('Ada', 'May', 2024);
  await app.failNextWrite();
  await app.tap('Save');
  await expect(app.text("Couldn't save, try again")).toBeVisible();
  await expect(nameField(app)).toHaveValue('Ada');

  await app.tap('Save');
  await expect(app.control('Switch child: Ada, 3')).toBeVisible();
  expect(await app.stored('children')).toHaveLength(1);
});

test('an edited profile changes the picks, and an age over 7 counts as 7 with a note', async ({
  app,
}) => {
  await openProfile(app);
  await app.tap('Edit profile');
  await app.describeChild('Amelia', 'March', 2018);
  await app.tap('Panda', 'radio');
  await app.tap('Save');
  await expect(app.heading('Amelia')).toBeVisible();
  await expect(app.text('Age 9 · Born March 2018')).toBeVisible();
  await expect(app.text('🐼')).toBeVisible();

  await app.tap('Back');
  await app.goTo('Explore');
  await expectPicksFor(app, 7);
  await expect(app.text(/^Our activities go up to age 7/)).toBeVisible();
});

test('discarding an edit, or canceling a delete, leaves the profile as it was', async ({
  app,
}) => {
  await openProfile(app);
  await app.tap('Edit profile');
  await nameField(app).fill('Amelia');
  await app.tap('Back');
  await app.tap('Keep editing');
  await expect(nameField(app)).toHaveValue('Amelia');
  await app.tap('Back');
  await app.tap('Discard');

  await app.tap('Delete profile');
  await app.closeSheetWith('Cancel');
  await expect(app.heading('Mia')).toBeVisible();
  expect(await app.stored('children')).toEqual([mia]);
});
