import {readFileSync} from 'node:fs';
import {basename} from 'node:path';
import {openSync} from 'fontkit';
import licenses from '../../assets/fonts/licenses.json';
import {FONTS} from '../../config/scales';
import {ANDROID, filesIn, IOS, pathTo, readPlist} from './project';

const ANDROID_FONTS = `${ANDROID}/main/assets/fonts`;

/** The package's own Gradle task and podspec copy it into the app. */
const ICON_FONT =
  'node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';

const families = Object.values(FONTS);
const everyFont = [
  ...families.map(family => `assets/fonts/${family}.ttf`),
  ICON_FONT,
];

test.each(families)('%s is the name that iOS finds inside the file', family => {
  expect(openSync(pathTo(`assets/fonts/${family}.ttf`)).postscriptName).toBe(
    family,
  );
});

test.each(families)('Android’s copy of %s is the same file', family => {
  const bytesIn = folder => readFileSync(pathTo(folder, `${family}.ttf`));
  expect(bytesIn(ANDROID_FONTS).equals(bytesIn('assets/fonts'))).toBe(true);
});

test.each(['assets/fonts', ANDROID_FONTS])(
  '%s holds no font that the app does not use',
  folder => {
    const held = filesIn(folder, /\.ttf$/).map(file => basename(file, '.ttf'));
    expect(new Set(held)).toEqual(new Set(families));
  },
);

test('iOS registers every font, and the icon font', () => {
  const {UIAppFonts} = readPlist(`${IOS}/Info.plist`);
  expect(new Set(UIAppFonts)).toEqual(
    new Set(everyFont.map(file => basename(file))),
  );
});

test.each(everyFont)('%s comes with its copyright and license', file => {
  const {familyName} = openSync(pathTo(file));
  expect(licenses.find(({name}) => familyName.startsWith(name))).toMatchObject({
    copyright: expect.stringMatching(/^Copyright/),
    text: expect.stringMatching(/Permission is hereby granted.*SOFTWARE\.$/s),
  });
});
