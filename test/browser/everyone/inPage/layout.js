import {
  ancestorsOf,
  BACKDROP,
  boxOf,
  CONTROLS,
  nameOf,
  scrollsAcross,
  scrollsDown,
  showing,
  showingTexts,
  styleOf,
} from './dom';
import {wordsOf} from './words';

/** Rounding, and the side bearings of emoji. */
const SLACK = 2;

/** A scrolling part shows at least one whole control. */
const LEAST_WINDOW = 44;

const AXES = [
  {from: 'left', to: 'right', scrolls: scrollsAcross, word: 'side'},
  {from: 'top', to: 'bottom', scrolls: scrollsDown, word: 'top or bottom'},
];

const around = boxes => ({
  left: Math.min(...boxes.map(({left}) => left)),
  right: Math.max(...boxes.map(({right}) => right)),
  top: Math.min(...boxes.map(({top}) => top)),
  bottom: Math.max(...boxes.map(({bottom}) => bottom)),
});

function hasEdges(element) {
  const {overflowX, backgroundColor, borderTopWidth} = styleOf(element);
  return (
    overflowX !== 'visible' ||
    backgroundColor !== 'rgba(0, 0, 0, 0)' ||
    borderTopWidth !== '0px' ||
    element.matches(CONTROLS)
  );
}

/** It must lie inside every card, control and screen around it, up to whatever scrolls that way. */
function spills({element, box}) {
  const holders = ancestorsOf(element.parentElement);
  return AXES.flatMap(({from, to, scrolls, word}) => {
    const scrolling = holders.findIndex(scrolls);
    const overrun = holders
      .slice(0, scrolling === -1 ? undefined : scrolling)
      .filter(hasEdges)
      .map(boxOf)
      .map(edges => Math.max(edges[from] - box[from], box[to] - edges[to]))
      .find(by => by > SLACK);
    return overrun
      ? `${nameOf(element)} runs ${Math.round(overrun)} over the ${word}`
      : [];
  });
}

const cross = (a, b) =>
  AXES.every(
    ({from, to}) => Math.min(a[to], b[to]) - Math.max(a[from], b[from]) > SLACK,
  );

/** What floats or is pinned may have the page pass beneath it. */
const planeOf = element =>
  ancestorsOf(element).find(
    holder =>
      styleOf(holder).position === 'absolute' ||
      (holder !== element && scrollsDown(holder)),
  );

const overlaps = things =>
  things.flatMap((a, at) =>
    things
      .slice(at + 1)
      .filter(
        b =>
          cross(a.box, b.box) &&
          !a.element.contains(b.element) &&
          !b.element.contains(a.element) &&
          planeOf(a.element) === planeOf(b.element),
      )
      .map(b => `${nameOf(a.element)} overlaps ${nameOf(b.element)}`),
  );

const boxed = element => ({element, box: boxOf(element)});

const slits = windows =>
  windows
    .filter(({box}) => box.height < LEAST_WINDOW)
    .map(({box}) => `The page scrolls in a slit of ${Math.round(box.height)}`);

export function layoutFaults() {
  const texts = showingTexts().map(element => ({
    element,
    box: around(wordsOf(element).flatMap(({pieces}) => pieces)),
  }));
  const things = [
    ...texts,
    ...showing(`:is(${CONTROLS}):not(${BACKDROP})`).map(boxed),
  ];
  const windows = showing('div').filter(scrollsDown).map(boxed);
  return [
    ...[...things, ...windows].flatMap(spills),
    ...overlaps(things),
    ...slits(windows),
  ];
}
