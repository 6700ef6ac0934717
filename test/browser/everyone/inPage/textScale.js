import {styleOf} from './dom';

const TEXTS = '[dir=auto], [dir=auto] span, input, select, textarea';
const NO_LIMIT = 100;

/** The limit that the app gave this text. react-native-web drops it, so it is read from React. */
function limitsOf(element) {
  const key = Object.keys(element).find(own => own.startsWith('__reactFiber'));
  let scales;
  let most;
  for (let fiber = element[key]; fiber; fiber = fiber.return) {
    scales ??= fiber.memoizedProps?.allowFontScaling;
    most ??= fiber.memoizedProps?.maxFontSizeMultiplier;
  }
  return {scales: scales ?? true, most: most || NO_LIMIT};
}

const prepared = new WeakSet();

/** Ties each new text's size and line height to the page's scale. */
function prepareNewTexts() {
  const measured = [...document.querySelectorAll(TEXTS)]
    .filter(element => !prepared.has(element))
    .map(element => {
      prepared.add(element);
      const {fontSize, lineHeight} = styleOf(element);
      return {element, fontSize, lineHeight, ...limitsOf(element)};
    });
  for (const {element, fontSize, lineHeight, scales, most} of measured) {
    if (scales) {
      const factor = `min(var(--scale), max(${most}, var(--least-limit)))`;
      element.style.fontSize = `calc(${fontSize} * ${factor})`;
      if (lineHeight !== 'normal') {
        element.style.lineHeight = `calc(${lineHeight} * ${factor})`;
      }
    }
  }
}

const newTexts = new window.MutationObserver(prepareNewTexts);

export function scaleText({scale, plain}) {
  const {style} = document.documentElement;
  style.setProperty('--scale', scale);
  style.setProperty('--least-limit', plain ? NO_LIMIT : 1);
  prepareNewTexts();
  newTexts.observe(document.body, {subtree: true, childList: true});

  window.fontScale = plain ? 1 : scale;
  window.visualViewport.dispatchEvent(new Event('resize'));
}
