import {createFileStorage} from '../../services/device/fileStorage';
import {mount, PLATFORMS} from './fakeFileSystem';
import {FIRST_RUN, isSame, openStore} from './family';
import {randomOperation} from './operations';
import {filesMatching} from './phone';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFileSystem'));
jest.mock('../../utils/log', () => ({log() {}}));

const OPERATIONS_PER_PLATFORM = 4_000;
const SEED = Number(process.env.STORAGE_SEED ?? 20270107);

/** The Park–Miller generator. */
function randomFrom(seed) {
  let state = seed;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

/** A world is a family that the disk may hold, and each key's spare copy. */
function applied({family, spare}, {keys, apply}) {
  const next = apply(family);
  const source = keys.length === 1 ? family : next;
  return {
    family: next,
    spare: {
      ...spare,
      ...Object.fromEntries(keys.map(key => [key, source[key]])),
    },
  };
}

/** The parent was told that this key lost its last write. */
function setBack({family, spare}, {kind, key}) {
  const isPlaceholder = kind === 'damaged' && key === 'settings';
  const value = isPlaceholder
    ? {...spare.settings, onboarded: true}
    : spare[key];
  return {family: {...family, [key]: value}, spare};
}

test.each(PLATFORMS)(
  'on %s, a long faulty run loses no acknowledged write untold',
  async platform => {
    const random = randomFrom(SEED + PLATFORMS.indexOf(platform));
    const pick = list => list[Math.floor(random() * list.length)];
    const disk = mount(platform);
    const tally = {
      operations: 0,
      rejected: 0,
      crashes: 0,
      powerCuts: 0,
      told: 0,
    };
    let worlds = [{family: FIRST_RUN, spare: FIRST_RUN}];
    let store = await openStore(createFileStorage());

    const faultAt = () =>
      random() < 0.008 ? pick(['fail', 'fail', 'crash']) : undefined;
    const troubles = () => store.getSnapshot().troubles;
    const isUnreadable = () =>
      troubles().some(({kind}) => kind === 'unreadable');

    async function overlappingOperations() {
      const {family} = store.getSnapshot();
      const batch = [];
      // A deletion comes last: no screen offers a child who is being deleted.
      do {
        batch.push(randomOperation(family, tally.operations++, pick));
      } while (batch.length < 4 && random() < 0.7 && !batch.at(-1).erases);

      disk.capacity =
        random() < 0.05 ? disk.used() + pick([0, 100, 1000]) : Infinity;
      const results = await Promise.allSettled(
        batch.map(({run}) => run(store)),
      );
      disk.capacity = Infinity;

      batch.forEach((operation, n) => {
        const changed = worlds.map(world => applied(world, operation));
        const acknowledged = results[n].status === 'fulfilled';
        worlds = acknowledged ? changed : [...worlds, ...changed];
        tally.rejected += acknowledged ? 0 : 1;
        if (acknowledged && operation.erases) {
          expect(filesMatching(disk, operation.erases)).toEqual([]);
        }
      });
    }

    /** Faults go on striking while the parent relaunches and taps Try again. */
    async function recover() {
      for (let tries = 0; disk.crashed || isUnreadable(); tries++) {
        expect(tries).toBeLessThan(200);
        if (disk.crashed) {
          tally.crashes++;
          disk.restart();
          disk.faultAt = faultAt;
          store = await openStore(createFileStorage());
        } else {
          await store.open();
        }
      }
    }

    async function cutPower() {
      tally.powerCuts++;
      const emptied = disk.cutPower();
      await recover();
      const trouble = troubles().find(({key}) => emptied === `${key}.json`);
      if (trouble) {
        tally.told++;
        worlds = [...worlds, ...worlds.map(world => setBack(world, trouble))];
      }
    }

    /** A rejected write may yet be on the disk, so only a launch rules worlds out. */
    function expectAPossibleWorld({relaunched}) {
      const {family} = store.getSnapshot();
      const matching = worlds.filter(world => isSame(world.family, family));
      if (matching.length === 0) {
        expect(family).toEqual(worlds[0].family);
      }
      const possible = relaunched ? matching : worlds;
      worlds = [
        ...new Map(
          possible.map(world => [JSON.stringify(world), world]),
        ).values(),
      ];
    }

    async function answerTroubles() {
      disk.faultAt = () => undefined;
      for (const {kind, key} of troubles()) {
        if (kind === 'damaged') {
          await store.startAfresh(key);
          worlds = worlds.map(world =>
            applied(world, {keys: [key], apply: same => same}),
          );
        }
      }
      disk.faultAt = faultAt;
    }

    while (tally.operations < OPERATIONS_PER_PLATFORM) {
      await answerTroubles();
      await overlappingOperations();
      const running = store;
      disk.crashed ||= worlds.length > 4;
      await (random() < 0.06 ? cutPower() : recover());
      expectAPossibleWorld({relaunched: store !== running});
    }
    // The run proves little unless every kind of trouble came up often.
    expect(Math.min(...Object.values(tally))).toBeGreaterThan(25);
  },
  120_000,
);
