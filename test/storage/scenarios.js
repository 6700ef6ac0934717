import {
  append,
  child,
  entry,
  FAMILY,
  favorite,
  FIRST_RUN,
  isSame,
  TRACE_OF_BEN,
  WITHOUT_BEN,
} from './family';
import {cutShort, diskWith, filesMatching} from './phone';

const empty = platform => diskWith(platform);
const inUse = platform => diskWith(platform, FAMILY, FAMILY);

async function historyCutShort(platform) {
  const disk = await inUse(platform);
  cutShort(disk, 'history.json');
  return disk;
}

/** With every kind of file that earlier trouble can leave behind. */
async function littered(platform) {
  const disk = await historyCutShort(platform);
  disk.files.set('children.damaged-1', '[{"name":"Benedict');
  disk.files.set('history.tmp', '[{"note":"giggled');
  disk.files.set('pending-rewrite.tmp', '{"values":{"children":["Benedict');
  return disk;
}

const BOTH_PLAYED = [entry('n1', 'id-ada'), entry('n2', 'id-ben')];
const CY = child('id-cy', 'Cy');

const withCy = family => ({
  ...family,
  children: [...family.children, CY],
  settings: {
    ...family.settings,
    selectedChildId: CY.id,
    companionIds: [],
    onboarded: true,
  },
});

/** Run twice, or on half of the keys, it gives a different result. */
const renumber = ({children, history}) => ({
  children: children.map(each => ({...each, id: `${each.id}+`})),
  history: history.map(each => ({...each, childId: `${each.childId}+`})),
});

const MIGRATED = {
  ...FAMILY,
  ...renumber(FAMILY),
  settings: {...FAMILY.settings, schemaVersion: 2},
};

const completing = {
  act: store => append(store, 'history', ...BOTH_PLAYED),
  before: FAMILY,
  after: {...FAMILY, history: [...FAMILY.history, ...BOTH_PLAYED]},
};

/**
 * Each is a launch and then `act`. Some file must always match `kept`, and none
 * may match `erased` once it is done.
 */
export const SCENARIOS = {
  'first save': {
    prepare: empty,
    act: store => append(store, 'favorites', favorite('a')),
    before: FIRST_RUN,
    after: {...FIRST_RUN, favorites: [favorite('a')]},
  },
  'later save': {
    prepare: inUse,
    act: store => append(store, 'cupboard', 'tape'),
    before: FAMILY,
    after: {...FAMILY, cupboard: ['socks', 'tape']},
  },
  'completing for two children': {...completing, prepare: inUse},
  'completing after damage': {...completing, prepare: historyCutShort},
  'completing when only the temporary file is whole': {
    ...completing,
    async prepare(platform) {
      const disk = await diskWith(platform, FAMILY);
      disk.files.set('history.tmp', disk.files.get('history.json'));
      cutShort(disk, 'history.json');
      return disk;
    },
  },
  'starting afresh': {
    async prepare(platform) {
      const disk = await historyCutShort(platform);
      cutShort(disk, 'history.previous.json');
      return disk;
    },
    act: store => store.startAfresh('history'),
    before: {...FAMILY, history: []},
    after: {...FAMILY, history: []},
    kept: /counted to ten/,
  },
  'adding the first child': {
    prepare: empty,
    act: store => store.addChild(CY),
    before: FIRST_RUN,
    after: withCy(FIRST_RUN),
  },
  'adding another child': {
    prepare: inUse,
    act: store => store.addChild(CY),
    before: FAMILY,
    after: withCy(FAMILY),
  },
  'deleting a child': {
    prepare: littered,
    act: store => store.deleteChild('id-ben'),
    before: FAMILY,
    after: WITHOUT_BEN,
    erased: TRACE_OF_BEN,
  },
  'deleting everything': {
    prepare: littered,
    act: store => store.deleteEverything(),
    before: FAMILY,
    after: FIRST_RUN,
    erased: /^/,
  },
  migration: {
    prepare: inUse,
    migrations: [renumber],
    act: async () => {},
    before: MIGRATED,
    after: MIGRATED,
  },
};

/** Says what is wrong, unless the launch saw the whole old state or the whole new one. */
export function flawIn(scenario, {disk, snapshot, acknowledged = false}) {
  const {before, after, kept, erased} = scenario;
  const {family, troubles} = snapshot;
  const isOnDisk = pattern => filesMatching(disk, pattern).length > 0;
  const isNew = isSame(family, after);
  const flaws = {
    'a mixed state': !isNew && !isSame(family, before),
    'a lost write': !isNew && acknowledged,
    'unreadable data': troubles.some(({kind}) => kind === 'unreadable'),
    'a damaged copy was lost': kept && !isOnDisk(kept),
    'deleted data is left': erased && isNew && isOnDisk(erased),
  };
  return Object.keys(flaws).find(flaw => flaws[flaw]);
}
