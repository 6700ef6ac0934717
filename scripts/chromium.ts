import {existsSync} from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

/** The browser for tests, screenshots and benchmarks: CHROMIUM_PATH, or the first one on PATH. */
export function findChromium(): string {
  const {CHROMIUM_PATH, PATH = ''} = process.env;
  const places = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : NAMES.flatMap(name =>
        PATH.split(path.delimiter).map(folder => path.join(folder, name)),
      );
  const found = places.find(existsSync);
  if (!found) {
    throw new Error(
      `Chromium was not found ${CHROMIUM_PATH ? `at ${CHROMIUM_PATH}` : 'on PATH'}. Install it, or set CHROMIUM_PATH to its program file.`,
    );
  }
  return found;
}
