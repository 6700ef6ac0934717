import {createFileStorage} from '../../services/device/fileStorage';
import {changesAFile, mount, PLATFORMS} from './fakeFileSystem';
import {isSame, openStore} from './family';
import {filesMatching, seenAtLaunch} from './phone';
import {flawIn, SCENARIOS} from './scenarios';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFileSystem'));
jest.mock('../../utils/log', () => ({log() {}}));
jest.setTimeout(60_000);

describe.each(PLATFORMS)('on %s', platform => {
  describe.each(Object.entries(SCENARIOS))('%s', (_, scenario) => {
    const {prepare, act, before, after, migrations} = scenario;
    let files;
    let allSteps;

    /** `fails` is given the number of each step, from launch on. */
    async function run({fails = () => false, room = Infinity}) {
      const disk = mount(platform, files);
      const steps = [];
      disk.capacity = disk.used() + room;
      disk.faultAt = step => (fails(steps.push(step) - 1) ? 'fail' : undefined);
      const store = await openStore(createFileStorage(), migrations);
      const [{status}] = await Promise.allSettled([act(store)]);
      disk.faultAt = () => undefined;
      return {disk, store, steps, acknowledged: status === 'fulfilled'};
    }

    async function expectOldOrNew(where, {disk, acknowledged}) {
      const snapshot = await seenAtLaunch(disk, migrations);
      const flaw = flawIn(scenario, {disk, snapshot, acknowledged});
      expect(flaw && {flaw, where}).toBeUndefined();
    }

    beforeAll(async () => {
      files = (await prepare(platform)).contents();
      allSteps = [...(await run({})).steps.entries()];
    });

    test('any step that fails leaves the old state or the new', async () => {
      for (const [n, step] of allSteps) {
        const result = await run({fails: each => each === n});
        if (result.acknowledged && scenario.erased) {
          expect(filesMatching(result.disk, scenario.erased)).toEqual([]);
        }
        await expectOldOrNew({n, step}, result);
      }
    });

    test('after failing from any write on, Try again works', async () => {
      for (const [n, step] of allSteps.filter(([, each]) =>
        changesAFile(each),
      )) {
        const {disk, store} = await run({fails: each => each >= n});
        await store.open();
        if (isSame(store.getSnapshot().family, before)) {
          await act(store);
        }
        await expectOldOrNew({n, step}, {disk, acknowledged: true});
      }
    });

    test('a full disk leaves the old state or the new, on show', async () => {
      for (const room of [0, 1, 50, 200, 400, 600, 800, 1200]) {
        const result = await run({room});
        const {family} = await seenAtLaunch(result.disk, migrations);
        expect([before, after]).toContainEqual(family);
        result.disk.capacity = Infinity;
        await expectOldOrNew({room}, result);
      }
    });
  });
});
