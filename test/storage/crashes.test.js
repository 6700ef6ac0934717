import {createFileStorage} from '../../services/device/fileStorage';
import {changesAFile, mount, PLATFORMS} from './fakeFileSystem';
import {openStore} from './family';
import {flawIn, SCENARIOS} from './scenarios';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFileSystem'));
jest.mock('../../utils/log', () => ({log() {}}));

describe.each(PLATFORMS)('on %s', platform => {
  describe.each(Object.entries(SCENARIOS))('%s', (_, scenario) => {
    /** Launches on these files, noting what stopping at each step would leave. */
    async function run(files, act = () => {}) {
      const disk = mount(platform, files);
      const stops = [];
      const noteStop = step => {
        stops.push({step, files: disk.contents(), newest: disk.newest});
      };
      disk.faultAt = step => {
        if (changesAFile(step)) {
          noteStop(step);
        }
      };
      const store = await openStore(createFileStorage(), scenario.migrations);
      await act(store);
      noteStop('end');
      return {disk, stops, snapshot: store.getSnapshot()};
    }

    const relaunches = new Map();

    /** Many stops leave the same files, which need only one relaunch. */
    async function expectOldOrNew(files) {
      const id = JSON.stringify(Object.entries(files).sort());
      if (!relaunches.has(id)) {
        const result = await run(files);
        const flaw = flawIn(scenario, result);
        expect(flaw && {flaw, files}).toBeUndefined();
        relaunches.set(id, result);
      }
      return relaunches.get(id);
    }

    const afterPowerCut = ({files, newest}) =>
      newest ? {...files, [newest]: ''} : files;

    let stops;

    beforeAll(async () => {
      const start = await scenario.prepare(platform);
      ({stops} = await run(start.contents(), scenario.act));
    });

    test('a crash at any step leaves the old state or the new', async () => {
      const seen = [];
      for (const {files} of stops) {
        seen.push((await expectOldOrNew(files)).snapshot.family);
      }
      expect([seen[0], seen.at(-1)]).toEqual([scenario.before, scenario.after]);
    });

    test('so does a power cut that empties the newest file', async () => {
      for (const stop of stops) {
        await expectOldOrNew(afterPowerCut(stop));
      }
    });

    test('a power cut just after it loses nothing untold', async () => {
      const result = await run(afterPowerCut(stops.at(-1)));
      const acknowledged = result.snapshot.troubles.length === 0;
      expect(flawIn(scenario, {...result, acknowledged})).toBeUndefined();
    });

    test('a second crash, at any step of recovery, changes nothing', async () => {
      // Copying takes so many steps that pairing them all would be slow.
      const stride = platform === 'Android, copying' ? 7 : 1;
      for (const first of stops.filter((__, n) => n % stride === 0)) {
        const recovery = await expectOldOrNew(first.files);
        const seen = new Set();
        for (const second of recovery.stops) {
          const {snapshot} = await expectOldOrNew(second.files);
          seen.add(JSON.stringify(snapshot.family));
        }
        expect(seen.size).toBe(1);
      }
    }, 60_000);
  });
});
