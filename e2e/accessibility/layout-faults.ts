/** Runs in the page, and names what is cut off at the side, hidden in its box or lying over another control. */
export function layoutFaults() {
  const SLACK = 2;
  const LEAST_SCROLLER_HEIGHT = 96;
  const TEXT = '[dir]:not(input, textarea)';
  const scope = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
  const faults = new Set<string>();
  const nameOf = (element) => (element.ariaLabel ?? element.textContent).slice(0, 40);
  const blame = (element, fault) => faults.add(`${fault}: "${nameOf(element)}"`);
  const isShown = (element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) && element.offsetWidth > 0;
  const scrolls = (overflow) => overflow === 'auto' || overflow === 'scroll';
  const meet = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > SLACK;
  const covers = (a, b) => Math.max(a.left - b.left, b.right - a.right, a.top - b.top, b.bottom - a.bottom) <= SLACK;
  const all = (selector) => [...scope.querySelectorAll(selector)].filter(isShown);

  /** Checks a box against all that clips it, and gives the nearest thing that it scrolls in. */
  function checkClipping(element, box) {
    let [scrollsAcross, scroller] = [false, undefined];
    for (let frame = element; frame; frame = frame.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(frame);
      if (overflowX === 'visible' && overflowY === 'visible') continue;
      const edge = frame.getBoundingClientRect();
      // WCAG lets a table or a strip of keys scroll sideways, if it does not scroll down as well.
      scrollsAcross ||= scrolls(overflowX) && !scrolls(overflowY);
      if (scrolls(overflowY) && !scroller && frame !== element) {
        scroller = frame;
        const isSqueezed = frame.clientHeight < Math.min(LEAST_SCROLLER_HEIGHT, frame.scrollHeight - SLACK);
        if (isSqueezed) blame(frame, 'no room to scroll in');
      }
      if (!scrollsAcross && (box.left < edge.left - SLACK || box.right > edge.right + SLACK)) {
        blame(element, 'cut off at the side');
      }
      if (!scroller && (box.top < edge.top - SLACK || box.bottom > edge.bottom + SLACK)) {
        blame(element, 'cut off above or below');
      }
    }
    if (!scrollsAcross && box.right > innerWidth + SLACK) blame(element, 'cut off at the side');
    if (!scroller && box.bottom > innerHeight + SLACK) blame(element, 'cut off above or below');
    return scroller;
  }

  if (document.documentElement.scrollWidth > innerWidth) faults.add('the page scrolls sideways');

  for (const text of all(TEXT)) {
    checkClipping(text, text.getBoundingClientRect());
    const { textOverflow } = getComputedStyle(text);
    if (textOverflow !== 'ellipsis' && text.scrollWidth > text.clientWidth + SLACK) blame(text, 'wider than its box');
  }

  const controls = all('input, textarea, button, [role][tabindex]:not([role="none"], h1)').map((element) => {
    const box = element.getBoundingClientRect();
    return { element, box, scroller: checkClipping(element, box) };
  });
  // A toast passes, and a button may stand on a blank part of a row or a field.
  const floats = ({ element }) => !!element.closest('[role="status"]');
  const holds = (a, b) =>
    covers(a.box, b.box) &&
    ![...a.element.querySelectorAll(TEXT)].some((text) => meet(text.getBoundingClientRect(), b.box));
  for (const [index, a] of controls.entries()) {
    for (const b of controls.slice(index + 1)) {
      if (a.scroller !== b.scroller || !meet(a.box, b.box)) continue;
      if (!floats(a) && !floats(b) && !holds(a, b)) blame(b.element, `lies over "${nameOf(a.element)}"`);
    }
  }
  return [...faults];
}
