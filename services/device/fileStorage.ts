import {DamagedError, type Storage} from '../storage';
import {
  createFolderOutsideBackup,
  deleteFiles,
  listFiles,
  readJson,
  rename,
  renameOver,
  writeJson,
} from './dataFolder';

const filesOf = (key: string) => ({
  current: `${key}.json`,
  previous: `${key}.previous.json`,
  temporary: `${key}.tmp`,
});

const keyOf = (name: string) => name.split('.')[0];

function nameForDamaged(key: string, taken: string[], count = 1): string {
  const name = `${key}.damaged-${count}`;
  return taken.includes(name) ? nameForDamaged(key, taken, count + 1) : name;
}

const deleteCopies = (key: string, except: string[] = []) =>
  deleteFiles(name => keyOf(name) === key && !except.includes(name));

type Survey = {
  good?: {name: string; value: unknown};
  /** The files that would have been used instead, had they been whole. */
  damaged: string[];
};

/** Finds the copy to use, and changes nothing. */
async function survey(key: string): Promise<Survey> {
  const {current, previous, temporary} = filesOf(key);
  const names = (await listFiles()).filter(name => keyOf(name) === key);
  const damaged: string[] = [];
  // On its own, a temporary file is a first save that never happened.
  const candidates = [
    current,
    previous,
    ...(names.length > 1 ? [temporary] : []),
  ];
  for (const name of candidates.filter(each => names.includes(each))) {
    const value = await readJson(name);
    if (value !== undefined) {
      return {good: {name, value}, damaged};
    }
    if (name !== temporary) {
      damaged.push(name);
    }
  }
  return {damaged};
}

/** Makes it safe to save. Resolves with whether there is a current file. */
async function repair(key: string): Promise<boolean> {
  const {current, previous, temporary} = filesOf(key);
  const {good, damaged} = await survey(key);
  for (const name of damaged) {
    await rename(name, nameForDamaged(key, await listFiles()));
  }
  if (good?.name === temporary) {
    await writeJson(current, good.value);
  }
  return good !== undefined && good.name !== previous;
}

/** One JSON file for each key: see docs/storage.md. */
export function createFileStorage(): Storage {
  /** Keys whose current file is known to be whole, and need not be read again. */
  const whole = new Set<string>();

  async function write(key: string, value: unknown) {
    const {current, previous, temporary} = filesOf(key);
    const hasCurrent = whole.delete(key) || (await repair(key));
    await writeJson(temporary, value);
    if (hasCurrent) {
      await renameOver(current, previous);
    }
    await rename(temporary, current);
    whole.add(key);
  }

  return {
    async load(key, onRestored) {
      whole.delete(key);
      const {good, damaged} = await survey(key);
      if (damaged.length > 0) {
        if (!good) {
          throw new DamagedError(key);
        }
        onRestored?.();
      } else if (good?.name === filesOf(key).current) {
        whole.add(key);
      }
      return good ? good.value : null;
    },

    async save(key, value, forget) {
      await createFolderOutsideBackup();
      await write(key, value);
      if (forget) {
        // Replacing the spare, not deleting it, leaves one for a power cut.
        await write(key, value);
      }
      if (forget === 'all') {
        const {current, previous} = filesOf(key);
        await deleteCopies(key, [current, previous]);
      }
    },

    async remove(key) {
      whole.delete(key);
      // The current file goes last, or a crash would bring back an older one.
      await deleteCopies(key, [filesOf(key).current]);
      await deleteCopies(key);
    },

    keys: async () => [...new Set((await listFiles()).map(keyOf))],
  };
}
