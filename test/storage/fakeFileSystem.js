/**
 * Stands in for @dr.pogodin/react-native-fs, as its native source behaves:
 *
 *   jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFileSystem'));
 *
 * Each call is made of steps, and a fault can strike at any of them.
 */
import {Buffer} from 'node:buffer';

export const DocumentDirectoryPath = '/Documents';
const FOLDER = '/Documents/playsprig';

/** The last is an Android whose every rename falls back to copy and delete. */
export const PLATFORMS = ['iOS', 'Android', 'Android, copying'];

export const changesAFile = label => /^(open|write|rename|delete) /.test(label);

let disk;

/** Makes a new disk the one in use. `files` maps each name to its text. */
export function mount(platform, files = {}) {
  disk = {
    platform,
    files: new Map(Object.entries(files)),
    hasFolder: Object.keys(files).length > 0,
    excludedFromBackup: false,
    capacity: Infinity,
    /** Names of files that are there but will not open. */
    locked: new Set(),
    /** Asked at each step. Answers 'fail', 'crash' or nothing. */
    faultAt: () => undefined,
    /** A dead app changes nothing more, so every later step fails. */
    crashed: false,
    /** The file whose contents have not reached the flash yet. */
    newest: null,

    contents() {
      return Object.fromEntries(this.files);
    },
    used() {
      return [...this.files.values()].reduce((n, text) => n + text.length, 0);
    },
    /** Returns the name of the file that it left empty, if any. */
    cutPower() {
      this.crashed = true;
      if (!this.files.has(this.newest)) {
        return null;
      }
      this.files.set(this.newest, '');
      return this.newest;
    },
    restart() {
      Object.assign(this, {
        crashed: false,
        newest: null,
        faultAt: () => undefined,
      });
    },
  };
  return disk;
}

const isIos = () => disk.platform === 'iOS';

function step(label) {
  const fault = disk.crashed ? 'crash' : disk.faultAt(label);
  disk.crashed = fault === 'crash';
  return !fault;
}

/** Both platforms say ENOENT for much more than a missing file. */
function insist(condition) {
  if (!condition) {
    throw {code: 'ENOENT', message: 'ENOENT: no such file or directory'};
  }
}

function nameOf(path) {
  insist(disk.hasFolder && path.startsWith(`${FOLDER}/`));
  return path.slice(FOLDER.length + 1);
}

/** Truncates in place, so a fault leaves the file empty or cut short. */
function put(name, text) {
  insist(step(`open ${name}`));
  disk.files.set(name, '');
  disk.newest = name;
  const room = Math.max(0, disk.capacity - disk.used());
  for (const length of [Math.floor(text.length / 2), text.length]) {
    insist(step(`write ${name}`));
    disk.files.set(name, text.slice(0, Math.min(length, room)));
    insist(length <= room);
  }
}

export async function mkdir(path, options = {}) {
  insist(path === FOLDER && step('mkdir'));
  disk.hasFolder = true;
  if (isIos() && 'NSURLIsExcludedFromBackupKey' in options) {
    insist(step('exclude from backup'));
    disk.excludedFromBackup = options.NSURLIsExcludedFromBackupKey;
  }
}

export async function readdir(path) {
  insist(path === FOLDER && disk.hasFolder && step('list'));
  return [...disk.files.keys()].sort();
}

export async function readFile(path, encoding = 'utf8') {
  const name = nameOf(path);
  insist(step(`find ${name}`) && disk.files.has(name));
  if (step(`read ${name}`) && !disk.locked.has(name)) {
    return Buffer.from(disk.files.get(name), 'latin1').toString(encoding);
  }
  insist(isIos());
  return null;
}

export async function writeFile(path, contents, encoding = 'utf8') {
  put(nameOf(path), Buffer.from(contents, encoding).toString('latin1'));
}

export async function unlink(path) {
  const name = nameOf(path);
  insist(disk.files.has(name));
  if (step(`delete ${name}`)) {
    disk.files.delete(name);
    disk.newest = disk.newest === name ? null : disk.newest;
  } else {
    insist(!isIos() && !disk.crashed);
  }
}

export async function moveFile(fromPath, toPath) {
  const [from, to] = [nameOf(fromPath), nameOf(toPath)];
  insist(disk.files.has(from) && !(isIos() && disk.files.has(to)));
  if (disk.platform === 'Android, copying') {
    put(to, disk.files.get(from));
    return unlink(fromPath);
  }
  insist(step(`rename ${from}`));
  disk.files.set(to, disk.files.get(from));
  disk.files.delete(from);
  if (disk.newest === from || disk.newest === to) {
    disk.newest = disk.newest === from ? to : null;
  }
}
