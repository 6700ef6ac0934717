import {frontLayer} from './dom';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

export async function axeFaults() {
  // What lies behind a sheet is out of reach, and is a scene of its own.
  const within = frontLayer() === document.body ? document : frontLayer();
  const {violations} = await window.axe.run(within, {
    runOnly: WCAG_22_AA,
    resultTypes: ['violations'],
    selectors: false,
  });
  return violations.flatMap(({id, nodes}) =>
    nodes.map(({html}) => `${id}: ${html}`),
  );
}
