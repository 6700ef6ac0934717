import {statSync} from 'node:fs';
import {join, relative} from 'node:path';
import {devDependencies} from '../../package.json';
import {
  pathTo,
  reactNative,
  readJson,
  ROOT,
  run,
  temporaryFolder,
} from './project';

const PLATFORMS = ['android', 'ios'];

const HERMESC = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
}[`${process.platform}-${process.arch}`];

// React Native ships no compiler for Linux on Arm.
const testWithHermesc = HERMESC ? test : test.skip;

const output = temporaryFolder();
const bundleOf = platform => join(output.path, `${platform}.js`);

/** Not minified, as Gradle and Xcode leave that to Hermes. */
const build = platform =>
  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundleOf(platform)}`,
    `--sourcemap-output=${bundleOf(platform)}.map`,
    `--assets-dest=${join(output.path, platform)}`,
  );

beforeAll(() => Promise.all(PLATFORMS.map(build)));
afterAll(output.remove);

describe.each(PLATFORMS)('the %s release bundle', platform => {
  const bundle = bundleOf(platform);
  let sources;

  const sourcesIn = folders =>
    sources.filter(source =>
      folders.some(folder => source.startsWith(join(folder, '/'))),
    );

  beforeAll(() => {
    sources = readJson(`${bundle}.map`).sources.map(source =>
      relative(ROOT, source),
    );
  });

  test('holds the app and the device’s own services', () => {
    expect(sources).toContain('App.tsx');
    expect(sourcesIn(['services'])).toContain(
      join('services/device/fileStorage.ts'),
    );
  });

  test('holds none of the project’s tooling', () => {
    expect(sourcesIn(['dev', 'test', 'bench', 'scripts', 'content'])).toEqual(
      [],
    );
  });

  test('holds no development package but Babel’s helpers', () => {
    const folders = Object.keys(devDependencies)
      .filter(name => name !== '@babel/runtime')
      .map(name => `node_modules/${name}`);
    expect(sourcesIn(folders)).toEqual([]);
  });

  testWithHermesc('compiles to Hermes bytecode', async () => {
    const bytecode = `${bundle}.hbc`;
    const hermesc = pathTo('node_modules/hermes-compiler/hermesc', HERMESC);
    await run(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecode, bundle]);
    expect(statSync(bytecode).size).toBeGreaterThan(0);
  });
});
