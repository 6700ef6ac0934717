/** A real frame. `requestAnimationFrame` belongs to the test's clock. */
const nextPaint = () =>
  new Promise(resolve => {
    const observer = new window.ResizeObserver(() =>
      resolve(observer.disconnect()),
    );
    observer.observe(document.body);
  });

/** Resolves once a frame has gone by with no change to the page and no work left. */
export async function settle() {
  let changed = true;
  const observer = new window.MutationObserver(() => (changed = true));
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributes: true,
  });
  while (changed) {
    changed = false;
    await Promise.all([nextPaint(), new Promise(requestAnimationFrame)]);
    await document.fonts.ready;
    await new Promise(resolve => setTimeout(resolve));
    await window.scheduler.postTask(() => {}, {priority: 'background'});
  }
  observer.disconnect();
}
