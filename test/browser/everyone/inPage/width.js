import {boxOf, CONTROLS, scrollerOf, showing} from './dom';

/** The room that the scrolling content leaves at each side of the screen. */
export function margins() {
  const boxes = showing(`${CONTROLS}, [role=group], :has(> h1)`)
    .filter(scrollerOf)
    .map(boxOf);
  return [
    Math.min(...boxes.map(({left}) => left)),
    window.innerWidth - Math.max(...boxes.map(({right}) => right)),
  ].map(margin => Math.max(0, Math.round(margin)));
}
