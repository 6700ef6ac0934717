import {createFileStorage} from '../../services/device/fileStorage';
import {openStore} from './family';
import {mount} from './fakeFileSystem';

/** Starts the app anew: the production store over the production storage. */
export function launch(disk, migrations) {
  disk.restart();
  return openStore(createFileStorage(), migrations);
}

export const seenAtLaunch = async (disk, migrations) =>
  (await launch(disk, migrations)).getSnapshot();

/** A disk on which each of these sets of values was saved in turn. */
export async function diskWith(platform, ...generations) {
  const disk = mount(platform);
  const storage = createFileStorage();
  for (const [key, value] of generations.flatMap(Object.entries)) {
    await storage.save(key, value);
  }
  disk.restart();
  return disk;
}

/** Returns what is left of the file. */
export function cutShort(disk, name) {
  disk.files.set(name, disk.files.get(name).slice(0, -1));
  return disk.files.get(name);
}

export const filesMatching = (disk, pattern) =>
  [...disk.files.keys()].filter(name => pattern.test(disk.files.get(name)));
