import {activityWhere, familyOf, materialOf} from '../support/families';
import {expect, test} from './support/app';

test.beforeEach(({app}) => app.launch(familyOf()));

test('an activity shows all that a parent needs to play it', async ({app}) => {
  const activity = activityWhere(
    ({supplies, setupMin, ageMin, ageMax}) =>
      setupMin === 5 && ageMin < ageMax && supplies[0]?.alternatives.length > 0,
  );
  await app.openActivity(activity);

  await expect(app.heading(activity.title)).toBeVisible();
  for (const fact of [
    activity.summary,
    `${activity.durationMin} min`,
    '5 min setup',
    `Ages ${activity.ageMin}–${activity.ageMax}`,
    new RegExp(`^${activity.difficulty}( difficulty)?$`, 'i'),
    new RegExp(`^${activity.mess} mess$`, 'i'),
    new RegExp(`${activity.playersMax} players?$`),
  ]) {
    await expect(app.text(fact)).toBeVisible();
  }

  const sections = {
    'The idea': [activity.description],
    "You'll need": activity.supplies.flatMap(({label, alternatives}) => [
      label,
      ...alternatives.map(id => `or ${materialOf(id).label}`),
    ]),
    'Play safe': activity.safety,
    Steps: activity.steps,
    'Things to say': activity.say,
    'Easier and harder': [activity.easier, activity.harder],
    'Learning benefits': [...activity.benefits, ...activity.skills],
  };
  for (const [title, lines] of Object.entries(sections)) {
    for (const line of lines) {
      await expect(app.group(title)).toContainText(line, {ignoreCase: true});
    }
  }
});

test('an activity says how much the adult is needed', async ({app}) => {
  const roles = {
    leads: 'You lead',
    joins: 'You join in',
    nearby: 'You stay nearby',
  };
  for (const [role, words] of Object.entries(roles)) {
    await app.openActivity(activityWhere(({adult}) => adult === role));
    await expect(app.text(words)).toBeVisible();
    await app.tap('Back');
  }
});
