import {BACKDROP, boxOf, CONTROLS, scrollUntil, showing, takesTap} from './dom';
import {settle} from './settle';

let controls = [];

/** Controls that do much the same thing are of one kind: the days of a month, the cards of a list. */
function kindOf(control) {
  const group = control.closest('[role=group], [role=radiogroup]')?.ariaLabel;
  return (
    control.dataset.testid ?? ((control.role && group) || control.ariaLabel)
  );
}

function isInView(control) {
  const {top} = boxOf(control);
  return top >= 0 && top < window.innerHeight;
}

/** What is on screen once it has come to rest. */
export async function survey() {
  await settle();
  controls = showing(`:is(${CONTROLS}):not([aria-disabled=true])`);
  return {
    headings: showing('h1').map(({textContent}) => textContent),
    controls: controls.map((control, index) => ({
      index,
      kind: kindOf(control),
      label: control.ariaLabel,
      type: control.type,
      inView: isInView(control),
    })),
  };
}

/** Scrolls to a surveyed control, and gives the point to tap, or null if something covers it. */
export function aimAt(index) {
  const control = controls[index];
  if (control.matches(BACKDROP)) {
    return {x: 5, y: 5};
  }
  if (!takesTap(control) && !scrollUntil(control, takesTap)) {
    return null;
  }
  const {x, y, width, height} = boxOf(control);
  return {x: x + width / 2, y: y + height / 2};
}
