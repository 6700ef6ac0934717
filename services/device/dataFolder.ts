import {
  DocumentDirectoryPath,
  mkdir,
  moveFile,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {chunked} from '../../utils/lists';

// Hermes has both, but React Native's types leave them out.
declare const atob: (base64: string) => string;
declare const btoa: (ascii: string) => string;

const FOLDER = `${DocumentDirectoryPath}/playsprig`;

const BATCH = 500;

const pathOf = (name: string) => `${FOLDER}/${name}`;

/** For iOS. On Android it is the manifest that turns backup off. */
export const createFolderOutsideBackup = () =>
  mkdir(FOLDER, {NSURLIsExcludedFromBackupKey: true});

/**
 * The only way to know that a file is missing: `exists` and `readFile` say the
 * same of one that is merely out of reach.
 */
export async function listFiles(): Promise<string[]> {
  await mkdir(FOLDER);
  return readdir(FOLDER);
}

/** Resolves with `undefined` when the file opens but does not hold JSON. */
export async function readJson(name: string): Promise<unknown> {
  const base64: unknown = await readFile(pathOf(name), 'base64');
  if (typeof base64 !== 'string') {
    // iOS resolves with nothing when it finds a file and cannot open it.
    throw new Error(`Could not open ${name}.`);
  }
  const text = atob(base64);
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

const escapeUnit = (unit: string) =>
  `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** As ASCII, because the library encodes UTF-8 in JavaScript, slowly. */
const asciiOf = (value: unknown) =>
  JSON.stringify(value).replace(/[\u0080-\uffff]/g, escapeUnit);

/** A long list goes a batch at a time, since Hermes slows down on very long strings. */
function base64Of(value: unknown): string {
  if (!Array.isArray(value) || value.length <= BATCH) {
    return btoa(asciiOf(value));
  }
  const pieces = chunked(value, BATCH).map((batch, at) => {
    const text = (at === 0 ? '[' : ',') + asciiOf(batch).slice(1, -1);
    // Pieces of base64 can be joined when each holds a multiple of three bytes.
    return btoa(text.padEnd(Math.ceil(text.length / 3) * 3));
  });
  return [...pieces, btoa(']')].join('');
}

export const writeJson = (name: string, value: unknown) =>
  writeFile(pathOf(name), base64Of(value), 'base64');

/** Onto an existing file, iOS rejects and Android overwrites. */
export const rename = (from: string, to: string) =>
  moveFile(pathOf(from), pathOf(to));

export async function renameOver(from: string, to: string): Promise<void> {
  // It may not exist. If it is still in the way, the rename reports that.
  await unlink(pathOf(to)).catch(() => {});
  await rename(from, to);
}

export async function deleteFiles(matches: (name: string) => boolean) {
  const names = (await listFiles()).filter(matches);
  for (const name of names) {
    await unlink(pathOf(name));
  }
  // On Android a failed delete resolves.
  if (names.length > 0 && (await listFiles()).some(matches)) {
    throw new Error(`Could not delete ${names.join(', ')}.`);
  }
}
