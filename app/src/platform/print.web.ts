import type { Printable } from '@rollbook/core/documents/page';

let lastFrame: HTMLIFrameElement | undefined;

/** Opens the print dialog, which saves the PDF. */
export async function print({ name, html }: Printable): Promise<void> {
  // Some browsers read the frame after `print` has returned, so it stays until the next one.
  lastFrame?.remove();
  const frame = document.createElement('iframe');
  lastFrame = frame;
  frame.title = name;
  frame.inert = true;
  frame.setAttribute('aria-hidden', 'true');
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  // A frame with `display: none` is not laid out, and may print blank.
  frame.style.cssText = 'position: fixed; top: 0; width: 0; height: 0; border: 0';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve, { once: true });
    document.body.append(frame);
  });

  // The dialog proposes the tab's title as the file's name.
  const { title } = document;
  document.title = name;
  frame.contentWindow?.print();
  document.title = title;
}
