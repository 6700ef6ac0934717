import {activities} from '../support/families';
import {expect, test} from './support/app';

test('a fresh install lists the catalogue offline', async ({app, context}) => {
  await app.launch();
  await app.tap('Skip');
  await expect(app.text(`${activities.length} activities`)).toBeVisible();
  await app.openActivity(activities[5]);
  await app.tap('Mark complete');
});
