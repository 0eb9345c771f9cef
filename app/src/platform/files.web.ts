import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './picked-file';

let lastDownload: string | undefined;

/** Downloads the file. */
export async function saveFile(name: string, mimeType: string, bytes: Uint8Array): Promise<void> {
  // Some browsers read the address after the click has returned, so it stays until the next one.
  if (lastDownload) URL.revokeObjectURL(lastDownload);
  lastDownload = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mimeType }));
  Object.assign(document.createElement('a'), { href: lastDownload, download: name }).click();
}

/** Null if the user backs out. Browsers open the picker only straight after a tap. */
export async function pickFile(): Promise<PickedFile | null> {
  const [picked] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!picked?.file) return null;
  const { file, uri } = picked;
  URL.revokeObjectURL(uri);
  return { name: file.name, size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) };
}
