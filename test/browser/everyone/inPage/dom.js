export const CONTROLS =
  'input, select, textarea, button, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab], [role=slider]';

export const BACKDROP = '[aria-label^=Dismiss]';

export const styleOf = (element, part) =>
  window.getComputedStyle(element, part);
export const boxOf = element => element.getBoundingClientRect();

/** The sheet or dialog in front, or else the page. */
export const frontLayer = () =>
  [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;

/** The element itself comes first. */
export const ancestorsOf = element =>
  element ? [element, ...ancestorsOf(element.parentElement)] : [];

/** Tabs that are out of sight stay laid out, behind the one in front. */
export function showing(selector) {
  const behind = [...document.querySelectorAll('[aria-hidden=true]:has(h1)')];
  return [...frontLayer().querySelectorAll(selector)].filter(
    element =>
      element.checkVisibility({visibilityProperty: true}) &&
      !behind.some(screen => screen.contains(element)),
  );
}

export const textNodesOf = element =>
  [...element.childNodes].filter(
    node => node.nodeType === node.TEXT_NODE && node.data.trim(),
  );

export const showingTexts = () =>
  showing(':not(option, textarea)').filter(
    element => textNodesOf(element).length > 0,
  );

export const scrollsAcross = element => styleOf(element).overflowX === 'auto';

/** A sheet that has closed leaves the document free to scroll, which a phone's screen is not. */
export const scrollsDown = element =>
  !element.contains(document.body) && styleOf(element).overflowY === 'auto';

export const scrollerOf = element =>
  ancestorsOf(element.parentElement).find(scrollsDown);

export const nameOf = element =>
  `“${(element.ariaLabel ?? element.textContent).slice(0, 40)}”`;

/** Whether a finger on the middle of it would land on it. */
export function takesTap(element) {
  const {x, y, width, height} = boxOf(element);
  const hit = document.elementFromPoint(x + width / 2, y + height / 2);
  // The slider takes its thumbs' touches on one layer above them.
  return element.role === 'slider'
    ? Boolean(hit?.parentElement.contains(element))
    : element.contains(hit);
}

/** Scrolls until `test` passes, which a floating button or a toast may take a few tries. */
export const scrollUntil = (element, test) =>
  ['center', 'start', 'end'].some(block => {
    element.scrollIntoView({block, inline: 'nearest'});
    return test(element);
  });
