export const SCREEN_PROPS = { dataSet: { screen: '' } };
export const SCROLLER_PROPS = { dataSet: { scroller: '' } };

const DIALOG = '[aria-modal="true"]';
const SCREEN = '[data-screen]';
// Fields are left out, since their focus would raise a phone's keyboard.
const CONTROL = '[tabindex="0"]:not(input, textarea, [data-scroller])';

interface Place {
  element: HTMLElement;
  box: DOMRect;
}

/** Where the focus last was in each screen and dialog. */
const places = new WeakMap<Element, Place>();
let focused: Element | undefined;
let lastLayer: Element | undefined;

const isShown = (element: Element): boolean => element.getClientRects().length > 0 && !element.closest('[inert]');
const shownIn = (scope: ParentNode, selector: string): HTMLElement[] =>
  [...scope.querySelectorAll<HTMLElement>(selector)].filter(isShown);
const isLost = (): boolean => document.activeElement === document.body || !isShown(document.activeElement as Element);

/** The topmost dialog or else the screen, which beside a list is the one last used. */
const frontLayer = (): Element | undefined =>
  shownIn(document, DIALOG).at(-1) ?? (lastLayer && isShown(lastLayer) ? lastLayer : shownIn(document, SCREEN)[0]);

function remember(): void {
  const element = document.activeElement;
  if (!(element instanceof HTMLElement) || element === document.body) return;
  focused = element;
  const layer = element.closest(`${DIALOG}, ${SCREEN}`);
  if (!layer) return;
  if (layer.matches(SCREEN)) lastLayer = layer;
  places.set(layer, { element, box: element.getBoundingClientRect() });
}

function nearestControl(layer: Element, box: DOMRect): HTMLElement | undefined {
  function distanceOf(control: Element): number {
    const { x, y } = control.getBoundingClientRect();
    return Math.hypot(x - box.x, y - box.y);
  }
  return shownIn(layer, CONTROL).sort((a, b) => distanceOf(a) - distanceOf(b))[0];
}

function focusHeading(layer: Element): void {
  const heading = layer.querySelector('h1');
  if (!heading) return;
  heading.tabIndex = -1;
  heading.focus({ preventScroll: true });
}

function returnFocus(): void {
  const layer = frontLayer();
  if (!layer) return;
  const place = places.get(layer);
  const isThere = place && isShown(place.element) && place.element.matches(`${CONTROL}, h1`);
  const target = isThere ? place.element : place && nearestControl(layer, place.box);
  if (target) target.focus({ preventScroll: true });
  else focusHeading(layer);
}

/** A new screen starts at its heading, and one that is returned to where it was left. A field may have come first. */
export function focusScreen(): void {
  requestAnimationFrame(() => {
    if (isLost() || document.activeElement?.closest('nav')) returnFocus();
  });
}

/** For a row that a list has just reused for another item: the focus stays in its place on the screen. */
export function leaveRow(row: Element): void {
  const layer = row.closest(`${DIALOG}, ${SCREEN}`);
  const place = layer && places.get(layer);
  if (!place || !row.contains(document.activeElement)) return;
  requestAnimationFrame(() => nearestControl(layer, place.box)?.focus({ preventScroll: true }));
}

/** The form library reaches only text fields, and does so in a timeout that this one follows. */
export function focusFirstError(): void {
  setTimeout(() =>
    requestAnimationFrame(() => {
      const [invalid] = shownIn(shownIn(document, DIALOG).at(-1) ?? document, '[aria-invalid="true"]');
      (invalid?.querySelector<HTMLElement>(CONTROL) ?? invalid)?.focus();
    }),
  );
}

/** The arrow keys scroll whatever holds the focus, so a scroller without a control takes it itself. */
function openScrollers(): void {
  for (const scroller of document.querySelectorAll('[data-scroller]')) {
    if (scroller.querySelector('[tabindex="0"], input, textarea')) scroller.removeAttribute('tabindex');
    else scroller.setAttribute('tabindex', '0');
  }
}

// A control is measured again when it is pressed, since the page may have scrolled.
for (const event of ['focusin', 'keydown', 'click']) document.addEventListener(event, remember, true);

new MutationObserver(() => {
  openScrollers();
  // A browser drops the focus when its element goes: a row that is deleted, a dialog that closes, a toast.
  if (!focused || focused.isConnected) return;
  focused = undefined;
  requestAnimationFrame(() => isLost() && returnFocus());
}).observe(document.body, { childList: true, subtree: true });
