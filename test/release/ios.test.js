import {basename, dirname} from 'node:path';
import xcode from 'xcode';
import {displayName, name} from '../../app.json';
import {DARK, LIGHT} from '../../config/theme';
import {version} from '../../package.json';
import {
  attributesOf,
  exists,
  filesIn,
  IOS,
  pathTo,
  read,
  readJson,
  readPlist,
  readXml,
  XCASSETS,
} from './project';

const PROJECT = `${IOS}.xcodeproj/project.pbxproj`;

const info = readPlist(`${IOS}/Info.plist`);
const appDelegate = read(`${IOS}/AppDelegate.swift`);

const sections = xcode.project(pathTo(PROJECT)).parseSync().hash
  .project.objects;
const objects = Object.assign({}, ...Object.values(sections));
const objectsOf = kind =>
  Object.values(objects).filter(({isa}) => isa === kind);
const pathOf = file => file.path.replaceAll('"', '');

function configurationsOf(kind) {
  const [{buildConfigurationList}] = objectsOf(kind);
  return objects[buildConfigurationList].buildConfigurations.map(
    ({value}) => objects[value],
  );
}

/** In Debug and in Release. */
const targetSetting = key =>
  configurationsOf('PBXNativeTarget').map(
    ({buildSettings}) => buildSettings[key],
  );

describe('the Xcode project', () => {
  test('and its scheme refer only to objects that it defines', () => {
    const scheme = readXml(
      `${IOS}.xcodeproj/xcshareddata/xcschemes/Playsprig.xcscheme`,
    );
    const ids = `${read(PROJECT)} ${scheme}`.match(/\b[0-9A-F]{24}\b/g);
    expect(ids.filter(id => !objects[id])).toEqual([]);
  });

  test('names only files that exist, or that CocoaPods writes', () => {
    const paths = objectsOf('PBXFileReference')
      .filter(({sourceTree}) => sourceTree === '"<group>"')
      .map(pathOf)
      .filter(path => !path.startsWith('Target Support Files/'))
      .concat(targetSetting('INFOPLIST_FILE'));
    expect(paths).toContain('Playsprig/AppDelegate.swift');
    expect(paths.filter(path => !exists('ios', path))).toEqual([]);
  });

  test('copies the fonts, pictures, launch screen and privacy manifest into the app', () => {
    const [{files}] = objectsOf('PBXResourcesBuildPhase');
    const copied = files.map(({value}) =>
      pathOf(objects[objects[value].fileRef]),
    );
    expect(copied.sort()).toEqual([
      ...filesIn('assets/fonts', /\.ttf$/)
        .map(font => `../assets/fonts/${basename(font)}`)
        .sort(),
      'Playsprig/Images.xcassets',
      'Playsprig/LaunchScreen.storyboard',
      'Playsprig/PrivacyInfo.xcprivacy',
    ]);
  });

  test('builds Playsprig for iPhone and iPad', () => {
    const [target] = objectsOf('PBXNativeTarget');
    expect(read('ios/Podfile')).toContain(`target '${target.name}' do`);
    expect(info.CFBundleDisplayName).toBe(displayName);
    expect(targetSetting('PRODUCT_BUNDLE_IDENTIFIER')).toEqual([
      'app.playsprig',
      'app.playsprig',
    ]);
    expect(targetSetting('TARGETED_DEVICE_FAMILY')).toEqual(['"1,2"', '"1,2"']);
  });

  test('has the version in package.json, which `npm version` keeps it to', () => {
    const bases = configurationsOf('PBXProject').map(each =>
      pathOf(objects[each.baseConfigurationReference]),
    );
    expect(bases).toEqual(['Version.xcconfig', 'Version.xcconfig']);
    expect(read('ios/Version.xcconfig').trim()).toBe(
      `MARKETING_VERSION = ${version}`,
    );
    expect(read(PROJECT)).not.toContain('MARKETING_VERSION');
    expect(info.CFBundleShortVersionString).toBe('$(MARKETING_VERSION)');
  });
});

test('a scene starts the component that index.js registers', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const [, delegate] = scene.UISceneDelegateClassName.split('.');
  expect(appDelegate).toContain(
    `class ${delegate}: UIResponder, UIWindowSceneDelegate`,
  );
  expect(appDelegate).toContain(`withModuleName: "${name}"`);
});

test('an iPhone turns to landscape, and each screen sets the status bar', () => {
  expect(info.UISupportedInterfaceOrientations).toEqual(
    ['Portrait', 'LandscapeLeft', 'LandscapeRight'].map(
      way => `UIInterfaceOrientation${way}`,
    ),
  );
  expect(info.UIViewControllerBasedStatusBarAppearance).toBe(true);
});

describe('privacy', () => {
  test('the only purpose string is the one for the file library’s link to Photos', () => {
    expect(
      Object.entries(info).filter(([key]) => key.endsWith('UsageDescription')),
    ).toEqual([
      [
        'NSPhotoLibraryUsageDescription',
        expect.stringContaining('never opens your photos'),
      ],
    ]);
  });

  test('the records are not offered to the Files app', () => {
    expect(info).not.toHaveProperty('UIFileSharingEnabled');
  });

  test('the manifest declares no tracking and no collected data', () => {
    expect(readPlist(`${IOS}/PrivacyInfo.xcprivacy`)).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

describe('the launch screen and asset catalogue', () => {
  test('the storyboard names only views, pictures and colors that exist', () => {
    const storyboard = readXml(
      `${IOS}/${info.UILaunchStoryboardName}.storyboard`,
    );
    const ids = attributesOf(storyboard, '*').map(({id}) => id);
    const tied = attributesOf(storyboard, 'constraint').flatMap(each => [
      each.firstItem,
      each.secondItem,
    ]);
    const [{image}] = attributesOf(storyboard, 'imageView');
    expect(ids).toEqual(expect.arrayContaining(tied));
    expect(exists(XCASSETS, `${image}.imageset`)).toBe(true);
    expect(attributesOf(storyboard, 'color')).toContainEqual({
      key: 'backgroundColor',
      name: 'Page',
    });
  });

  test('the page color stays while the JavaScript loads', () => {
    expect(appDelegate).toContain(
      'rootView.backgroundColor = UIColor(named: "Page")',
    );
  });

  test('the catalogue lists exactly the pictures that it holds', () => {
    const listed = filesIn(XCASSETS, /Contents\.json$/).flatMap(file =>
      (readJson(file).images ?? []).map(({filename}) =>
        pathTo(dirname(file), filename),
      ),
    );
    const held = filesIn(XCASSETS, /\.png$/).map(file => pathTo(file));
    expect(listed.sort()).toEqual(held.sort());
  });

  test.each([
    ['Page', LIGHT.page, DARK.page],
    ['AccentColor', LIGHT.hues.teal.text, DARK.hues.teal.text],
  ])('%s matches both themes', (colorName, light, dark) => {
    const {colors} = readJson(
      `${XCASSETS}/${colorName}.colorset/Contents.json`,
    );
    const hexOf = ({red, green, blue}) =>
      `#${red}${green}${blue}`.replaceAll('0x', '');
    expect(
      colors.map(({appearances, color}) => [
        appearances?.[0].value,
        hexOf(color.components),
      ]),
    ).toEqual([
      [undefined, light],
      ['dark', dark],
    ]);
  });
});
