import {countGraphemes} from 'unicode-segmenter/grapheme';
import {expect, test} from '../support/app';
import {checkSmallPhone} from './checks';
import {reach, SCENES} from './scenes';
import {LONG_NAMES} from './scenes/families';

test.use({reducedMotion: 'reduce'});

const fitsWith = (scene, names) =>
  async function ({app, page}) {
    expect(names.map(countGraphemes)).toEqual(names.map(() => 30));
    await reach(scene, {app, page}, names);
    await checkSmallPhone(page);
  };

for (const scene of SCENES.filter(({names}) => names === 'every')) {
  test(
    `${scene.name} fits five long names, each in its own script`,
    fitsWith(scene, Object.values(LONG_NAMES)),
  );
}

for (const scene of SCENES.filter(({names}) => names === 'selected')) {
  for (const [script, name] of Object.entries(LONG_NAMES)) {
    test(
      `${scene.name} fits a long name in ${script}`,
      fitsWith(scene, [name]),
    );
  }
}
