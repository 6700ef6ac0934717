import {isInRange, playAge} from '../rules/age';
import type {Child, HistoryEntry} from '../rules/records';
import {loadCatalogue} from '../services/catalogue';
import {createFamilyStore} from '../services/family/store';
import type {Storage} from '../services/storage';
import {
  addDays,
  dayOf,
  monthStart,
  noonOf,
  partsOf,
  timestampOf,
  type Day,
} from '../utils/day';
import {hashId, scramble} from '../utils/hash';
import {range} from '../utils/lists';
import type {Activity} from '../rules/activity';

const CHILDREN = [
  {name: 'Mia', avatar: '🦊', monthsOld: 53, daysPlaying: 130},
  {name: 'Leo', avatar: '🐻', monthsOld: 17, daysPlaying: 12},
];
const PLAYS_A_DAY = [0, 0, 1, 1, 1, 2];
const RATINGS = [null, null, 2, 3, 4, 4, 4, 5, 5, 5];
const NOTES = [
  'Asked for it twice',
  'So much giggling',
  'Better after a snack',
  'Showed Grandma how',
];
const STREAK_DAYS = 4;

/** The same question always gets the same answer, so the sample is the same each time. */
const choose = <T>(options: readonly T[], question: string) =>
  options[scramble(hashId(question)) % options.length];

function entriesFor(
  child: Child,
  days: number,
  today: Day,
  activities: readonly Activity[],
): HistoryEntry[] {
  const suited = activities.filter(activity =>
    isInRange(activity, playAge(child, today)),
  );
  return range(days).flatMap(ago => {
    const plays =
      choose(PLAYS_A_DAY, `${child.id} ${ago}`) || Number(ago < STREAK_DAYS);
    return range(plays).map(turn => {
      const id = `${child.id}-${ago}-${turn}`;
      const rating = choose(RATINGS, `${id} rating`);
      return {
        id,
        childId: child.id,
        activityId: choose(suited, `${id} activity`).id,
        completedAt: timestampOf(noonOf(addDays(today, -ago))),
        rating,
        note: rating === 5 ? choose(NOTES, `${id} note`) : null,
      };
    });
  });
}

/** Fills an empty storage with two children and their months of play. */
export async function seedSampleFamily(storage: Storage): Promise<void> {
  const store = createFamilyStore(storage);
  await store.open();
  const {family, troubles} = store.getSnapshot();
  if (family.settings.onboarded || troubles.length > 0) {
    return;
  }

  const {activities, materials} = loadCatalogue();
  const today = dayOf(new Date());
  const now = timestampOf(new Date());
  for (const {name, avatar, monthsOld, daysPlaying} of CHILDREN) {
    const {year, month} = partsOf(monthStart(today, -monthsOld));
    const child = {
      id: `sample-${monthsOld}`,
      name,
      avatar,
      birthYear: year,
      birthMonth: month,
      createdAt: now,
    };
    await store.addChild(child);
    await store.update('history', history =>
      history.concat(entriesFor(child, daysPlaying, today, activities)),
    );
  }

  const {children, history} = store.getSnapshot().family;
  const loved = new Set(
    history
      .filter(({rating}) => rating === 5)
      .map(({activityId}) => activityId),
  );
  await store.update('favorites', () =>
    [...loved].slice(0, 3).map(activityId => ({activityId, pinnedAt: now})),
  );
  await store.update('cupboard', () =>
    materials.filter(({basic}) => basic).map(({id}) => id),
  );
  await store.update('settings', settings => ({
    ...settings,
    selectedChildId: children[0].id,
  }));
}
