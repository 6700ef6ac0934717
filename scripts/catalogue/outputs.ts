import {createHash} from 'node:crypto';
import {stringify} from 'yaml';
import type {Activity} from '../../rules/activity';
import {ACTIVITY_FIELDS} from '../../services/catalogueFields';
import {FILES, type Lists} from './lists';

const LEDGER_HEADING =
  '# Every activity id that has shipped. `npm run catalogue` adds to this list.\n';

/** Without the fields that are only for writers. */
const shipped = (activity: Activity) =>
  Object.fromEntries(
    Object.keys(ACTIVITY_FIELDS).map(name => [
      name,
      activity[name as keyof Activity],
    ]),
  );

/** One record a line, so that a change to one activity is a one-line diff. */
function bundle(name: string, records: object[]): string {
  const lines = records.map(record => JSON.stringify(record)).join(',\n');
  const version = createHash('sha256').update(lines).digest('hex').slice(0, 12);
  return `{"version":"${version}","${name}":[\n${lines}\n]}\n`;
}

/** The text of each file that the build writes, by its path. */
export function outputsOf(activities: Activity[], lists: Lists) {
  const records = [...activities]
    .sort((a, b) => a.title.localeCompare(b.title, 'en'))
    .map(shipped);
  const ids = new Set([...lists.shipped, ...activities.map(({id}) => id)]);
  return {
    'assets/catalogue/activities.json': bundle('activities', records),
    'assets/catalogue/materials.json': bundle('materials', lists.materials),
    [FILES.shipped]: LEDGER_HEADING + stringify([...ids].sort()),
  };
}
