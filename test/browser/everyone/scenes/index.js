import {expect} from '../../support/app';
import {holdTimersFrom, prepareDevice, settle} from '../device';
import {childrenNamed, regulars} from './families';
import {finding} from './finding';
import {keeping} from './keeping';
import {playing} from './playing';

/**
 * Every screen, sheet, dialog, toast, empty state and error state.
 *
 * - `family`: what is stored at launch, if not `regulars`.
 * - `steps`: the way there from launch.
 * - `openedBy`: the button that then opens it, for a sheet or dialog.
 * - `shows`: words that prove it was reached.
 * - `names`: whether it shows the 'selected' child's name, or 'every' child's.
 * - `narrow`: it keeps to one readable column on a wide screen.
 * - `abreast`: two things that sit side by side there.
 * - `noLayout`: its layout is another scene's, recolored or slid aside.
 */
export const SCENES = Object.entries({
  ...finding,
  ...playing,
  ...keeping,
}).map(([name, scene]) => ({name, ...scene}));

const SHORTEST_TOAST_MS = 3_000;

export const sceneNamed = name => SCENES.find(scene => scene.name === name);

/** Goes as far as the button that opens the scene, if it has one. */
export async function approach(
  {family = regulars, steps = []},
  {app, page},
  names = ['Mia', 'Leo'],
) {
  await prepareDevice(page);
  await app.launch(family(childrenNamed(names)));
  await holdTimersFrom(page, SHORTEST_TOAST_MS);
  for (const step of steps) {
    await step({app, page});
  }
}

export async function reach(scene, {app, page}, names) {
  await approach(scene, {app, page}, names);
  if (scene.openedBy) {
    await app.tap(scene.openedBy);
  }
  await expect(app.text(scene.shows).last()).toBeVisible();
  await settle(page);
}
