/* global localStorage */
import {childAged, familyOf} from '../support/families';
import {expect, test} from './support/app';

test('?sample has months of history, and nothing done there touches the real family', async ({
  app,
  page,
}) => {
  const realRecords = () =>
    page.evaluate(() =>
      Object.entries(localStorage)
        .filter(([item]) => item.startsWith('playsprig:'))
        .sort(),
    );
  await app.launch(familyOf({children: [childAged('Ada', 3)]}));
  await expect(app.control('Switch child: Ada, 3')).toBeVisible();
  const before = await realRecords();

  await page.goto('/?sample');
  await expect(app.control(/^Switch child: Mia/)).toBeVisible();
  await app.goTo('History');
  await app.tap('Previous month');
  await app.tap('Previous month');
  await expect(
    app.control(/April \d+, 1 activity$/, 'radio').first(),
  ).toBeVisible();

  await app.goTo('Settings');
  await app.tap('Delete all my data');
  await app.tap('Delete everything');
  await expect(app.heading('Welcome to Playsprig')).toBeVisible();
  expect(await realRecords()).toEqual(before);

  await page.goto('/');
  await expect(app.control('Switch child: Ada, 3')).toBeVisible();
});
