const FIELD = 'input, textarea';

/** A browser hides whether a screen reader runs, but shows whether the keyboard moved the focus. */
export const movesStepByStep = async (): Promise<boolean> => !!document.querySelector(`:focus-visible:not(${FIELD})`);

/** A field keeps its own Undo, and a dialog hides what would be undone. */
export function onUndoKey(undo: () => void): () => void {
  function listen(event: KeyboardEvent): void {
    if (event.key !== 'z' || !(event.ctrlKey || event.metaKey) || event.shiftKey) return;
    if (document.activeElement?.closest(`${FIELD}, [aria-modal="true"]`)) return;
    event.preventDefault();
    undo();
  }
  document.addEventListener('keydown', listen);
  return () => document.removeEventListener('keydown', listen);
}
