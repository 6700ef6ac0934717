import {execFile} from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {promisify} from 'node:util';
import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';
import plist from 'plist';

export const ROOT = resolve(__dirname, '../..');
export const ANDROID = 'android/app/src';
export const RES = `${ANDROID}/main/res`;
export const IOS = 'ios/Playsprig';
export const XCASSETS = `${IOS}/Images.xcassets`;

export const pathTo = (...parts) => resolve(ROOT, ...parts);
export const exists = (...parts) => existsSync(pathTo(...parts));
export const read = file => readFileSync(pathTo(file), 'utf8');
export const readJson = file => JSON.parse(read(file));

export const filesIn = (folder, pattern) =>
  readdirSync(pathTo(folder), {recursive: true})
    .filter(name => pattern.test(name))
    .map(name => join(folder, name));

/** Throws unless the file is well formed. */
export const readXml = file =>
  new DOMParser({onError: onWarningStopParsing}).parseFromString(
    read(file),
    'text/xml',
  );

export const readPlist = file => plist.parse(readXml(file).toString());

export const elements = (parent, tag) => [...parent.getElementsByTagName(tag)];

/** The attributes of every element with that tag, as plain objects. */
export const attributesOf = (parent, tag) =>
  elements(parent, tag).map(({attributes}) =>
    Object.fromEntries([...attributes].map(({name, value}) => [name, value])),
  );

export async function run(program, args, env) {
  const {stdout} = await promisify(execFile)(program, args, {
    cwd: ROOT,
    // Babel's plugins build differently when they see that Jest is running.
    env: {
      ...process.env,
      NODE_ENV: undefined,
      JEST_WORKER_ID: undefined,
      ...env,
    },
  });
  return stdout;
}

export const reactNative = (...args) =>
  run(process.execPath, ['node_modules/react-native/cli.js', ...args]);

/** What Gradle and CocoaPods are told about the app and its native libraries. */
export const autolink = async () => JSON.parse(await reactNative('config'));

export function temporaryFolder() {
  const path = mkdtempSync(join(tmpdir(), 'playsprig-'));
  return {path, remove: () => rmSync(path, {recursive: true})};
}
