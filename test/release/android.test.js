import {basename, dirname, parse} from 'node:path';
import {displayName, name} from '../../app.json';
import {DARK, LIGHT} from '../../config/theme';
import {version} from '../../package.json';
import {
  ANDROID,
  attributesOf,
  elements,
  filesIn,
  read,
  readXml,
  RES,
} from './project';

const manifest = readXml(`${ANDROID}/main/AndroidManifest.xml`);
const [application] = attributesOf(manifest, 'application');
const [activity] = attributesOf(manifest, 'activity');
const gradle = read('android/app/build.gradle');
const mainActivity = read(`${ANDROID}/main/java/app/playsprig/MainActivity.kt`);

/** A values file as `{'@color/page': '#F8F9FA'}`. */
const valuesIn = file =>
  Object.fromEntries(
    elements(readXml(file), '*').map(each => [
      `@${each.tagName}/${each.getAttribute('name')}`,
      each.textContent,
    ]),
  );

function resourcesIn(file) {
  const [type] = basename(dirname(file)).split('-');
  return type === 'values'
    ? Object.keys(valuesIn(file))
    : [`@${type}/${parse(file).name}`];
}

test('every XML file parses, and names only resources that exist', () => {
  const defined = filesIn(RES, /\.(xml|png)$/).flatMap(resourcesIn);
  const named = filesIn(ANDROID, /\.xml$/)
    .flatMap(
      file =>
        readXml(file)
          .toString()
          .match(/@\w+\/\w+/g) ?? [],
    )
    .filter(resource => !resource.includes('/abc_')); // AppCompat's own.
  expect(named).toContain('@mipmap/ic_launcher_monochrome');
  expect(named.filter(resource => !defined.includes(resource))).toEqual([]);
});

test('the app has its name, and starts the component that index.js registers', () => {
  expect(valuesIn(`${RES}/values/strings.xml`)['@string/app_name']).toBe(
    displayName,
  );
  expect(mainActivity).toContain(`getMainComponentName(): String = "${name}"`);
});

test.each([
  ['values', LIGHT],
  ['values-night', DARK],
])(
  'the launch screen and dialogs take the theme’s colors in %s',
  (folder, theme) => {
    expect(valuesIn(`${RES}/${folder}/colors.xml`)).toMatchObject({
      '@color/page': theme.page,
      '@color/accent': theme.hues.teal.text,
      '@bool/light_page': String(!theme.dark),
    });
  },
);

describe('backup', () => {
  const rules = readXml(
    `${RES}/${application['android:dataExtractionRules'].slice(1)}.xml`,
  );

  test('nothing goes to the cloud', () => {
    const [cloud] = elements(rules, 'cloud-backup');
    expect(application['android:allowBackup']).toBe('false');
    expect(attributesOf(cloud, 'include')).toEqual([]);
    expect(attributesOf(cloud, 'exclude')).toEqual(
      ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({
        domain,
        path: '.',
      })),
    );
  });

  test('a phone-to-phone transfer carries the folder that the app writes to', () => {
    const [transfer] = elements(rules, 'device-transfer');
    const [, path] = read('services/device/dataFolder.ts').match(
      /\$\{DocumentDirectoryPath\}\/(\w+)/,
    );
    expect(attributesOf(transfer, 'include')).toEqual([{domain: 'file', path}]);
    expect(attributesOf(transfer, 'exclude')).toEqual([]);
  });
});

describe('a release', () => {
  test('is signed with the builder’s key or not at all', () => {
    expect(gradle.match(/signingConfig\b.*/g)).toEqual([
      'signingConfig = signingConfigs.findByName("release")',
    ]);
    expect(gradle).not.toMatch(/(Password|keyAlias)[\s=]+["']/);
    expect(read('android/gradle.properties')).not.toContain('PLAYSPRIG_UPLOAD');
    expect(filesIn('android', /\.(keystore|jks|p12)$/)).toEqual([]);
  });

  test('takes its version from package.json, in parts that fit the version code', () => {
    expect(gradle).toMatch(
      /appVersion = .*"\.\.\/\.\.\/package\.json".*\.version/,
    );
    expect(gradle).toContain('versionName = appVersion');
    expect(version).toMatch(/^\d{1,3}\.\d{1,3}\.\d{1,3}$/);
  });
});

describe('the activity', () => {
  test('can be restored after the system kills the app', () => {
    expect(mainActivity).toMatch(
      /fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/,
    );
  });

  test('rotates, resizes and changes theme without restarting', () => {
    expect(activity['android:screenOrientation']).toBeUndefined();
    expect(activity['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining([
        'orientation',
        'screenSize',
        'smallestScreenSize',
        'uiMode',
      ]),
    );
  });

  test('draws edge to edge, and does not pan for the keyboard', () => {
    expect(read('android/gradle.properties')).toMatch(
      /^edgeToEdgeEnabled=true$/m,
    );
    expect(activity['android:windowSoftInputMode']).toBe('adjustResize');
  });

  test('gets predictive Back only from Android 16, where React Native hears it', () => {
    expect(read('android/build.gradle')).toContain('targetSdkVersion = 36');
    expect({...application, ...activity}).not.toHaveProperty(
      'android:enableOnBackInvokedCallback',
    );
  });
});
