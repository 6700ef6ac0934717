import {basename} from 'node:path';
import {dependencies} from '../../package.json';
import {
  ANDROID,
  attributesOf,
  autolink,
  exists,
  filesIn,
  readJson,
  readXml,
  run,
  temporaryFolder,
} from './project';

let project;
let libraries;

beforeAll(async () => {
  const config = await autolink();
  project = config.project;
  libraries = Object.values(config.dependencies);
});

describe('autolinking', () => {
  test('finds both projects', () => {
    expect(project).toMatchObject({
      android: {
        applicationId: 'app.playsprig',
        packageName: 'app.playsprig',
        mainActivity: '.MainActivity',
      },
      ios: {xcodeProject: {name: expect.stringMatching(/^Playsprig\./)}},
    });
  });

  test('links only the app’s own dependencies, each on both platforms', () => {
    expect(libraries).not.toEqual([]);
    for (const {name, platforms} of libraries) {
      expect(Object.keys(dependencies)).toContain(name);
      expect(platforms.android.packageInstance).toMatch(/^new \w+/);
      expect(exists(platforms.ios.podspecPath)).toBe(true);
    }
  });
});

describe('codegen', () => {
  const output = temporaryFolder();
  afterAll(output.remove);

  test.each([
    ['android', '-generated.cpp'],
    ['ios', '-generated.mm'],
  ])('writes every library’s %s glue', async (platform, moduleSuffix) => {
    const folder = `${output.path}/${platform}`;
    await run(
      process.execPath,
      [
        'node_modules/react-native/scripts/generate-codegen-artifacts.js',
        '--path=.',
        `--targetPlatform=${platform}`,
        `--outputPath=${folder}`,
        '--forceOutputPath',
      ],
      {TMPDIR: output.path},
    );

    const written = filesIn(folder, /./).map(file =>
      basename(file, moduleSuffix),
    );
    const specs = libraries.flatMap(
      ({root}) => readJson(`${root}/package.json`).codegenConfig?.name ?? [],
    );
    expect(specs).not.toEqual([]);
    expect(specs.filter(spec => !written.includes(spec))).toEqual([]);
  });
});

describe('Android’s merged manifest', () => {
  const manifestOf = sourceSet => `${ANDROID}/${sourceSet}/AndroidManifest.xml`;

  const libraryManifests = () => [
    'node_modules/react-native/ReactAndroid/src/main/AndroidManifest.xml',
    ...libraries.flatMap(({platforms}) =>
      filesIn(`${platforms.android.sourceDir}/src`, /AndroidManifest\w*\.xml$/),
    ),
  ];

  const entriesIn = (manifests, ...tags) =>
    manifests
      .map(readXml)
      .flatMap(xml => tags.flatMap(tag => attributesOf(xml, tag)));

  const nameOf = entry => entry['android:name'];
  const isRemoval = entry => entry['tools:node'] === 'remove';
  const permissionsIn = manifests =>
    entriesIn(manifests, 'uses-permission', 'uses-permission-sdk-23');

  /** The merger adds READ_EXTERNAL_STORAGE wherever it meets WRITE_EXTERNAL_STORAGE. */
  const withImplied = name => [
    name,
    name.replace('WRITE_EXTERNAL', 'READ_EXTERNAL'),
  ];

  function permissionsOf(buildType) {
    const own = permissionsIn(['main', buildType].map(manifestOf));
    const removed = own.filter(isRemoval).map(nameOf);
    const asked = [...own, ...permissionsIn(libraryManifests())]
      .filter(entry => !isRemoval(entry))
      .map(nameOf)
      .flatMap(withImplied);
    return [...new Set(asked)].filter(name => !removed.includes(name));
  }

  test('asks for no permission in a release', () => {
    expect(permissionsIn(libraryManifests())).not.toEqual([]);
    expect(permissionsOf('release')).toEqual([]);
  });

  test.each(['debug', 'debugOptimized'])('can reach Metro in %s', buildType => {
    expect(permissionsOf(buildType)).toContain('android.permission.INTERNET');
  });

  test('can see the phone’s speech engines', () => {
    expect(entriesIn(libraryManifests(), 'action').map(nameOf)).toContain(
      'android.intent.action.TTS_SERVICE',
    );
  });
});
