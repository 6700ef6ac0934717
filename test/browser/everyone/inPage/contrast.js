import {
  ancestorsOf,
  nameOf,
  scrollsDown,
  showing,
  showingTexts,
  styleOf,
} from './dom';
import {settle} from './settle';

const LEAST_CONTRAST = 4.5;
const LEGIBLE = /[\p{L}\p{N}]/u;

/** The app paints in flat colors, so what lies behind an element is its ancestors' grounds. */
function contrastOf(element, ink) {
  const {Color, flattenColors, getContrast} = window.axe.commons.color;
  const parse = css => new Color().parseString(css);
  const ground = ancestorsOf(element)
    .map(holder => parse(styleOf(holder).backgroundColor))
    .reduceRight((under, over) => flattenColors(over, under));
  return getContrast(ground, parse(ink));
}

function faintTexts() {
  const written = showingTexts().filter(text => LEGIBLE.test(text.textContent));
  return [
    ...[...written, ...showing('input, select, textarea')].map(element => [
      element,
      styleOf(element),
    ]),
    ...showing('[placeholder]').map(field => [
      field,
      styleOf(field, '::placeholder'),
    ]),
  ].flatMap(([element, {color}]) => {
    const contrast = contrastOf(element, color);
    return contrast >= LEAST_CONTRAST
      ? []
      : `${nameOf(element)} has a contrast of ${contrast.toFixed(2)}`;
  });
}

/**
 * axe gives no verdict on text that is out of view or under something. This
 * measures all of it, and scrolls so that a list draws its later rows too.
 * It borrows the color arithmetic of axe, which must be loaded.
 */
export async function contrastFaults() {
  const faults = faintTexts();
  for (const scroller of showing('div').filter(scrollsDown)) {
    const {scrollTop} = scroller;
    scroller.scrollTop = scroller.scrollHeight;
    await settle();
    faults.push(...faintTexts());
    scroller.scrollTop = scrollTop;
  }
  return [...new Set(faults)];
}
