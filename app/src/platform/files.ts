import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { PickedFile } from './picked-file';

/** Opens the share sheet with the file. */
export async function saveFile(name: string, mimeType: string, bytes: Uint8Array): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** Null if the user backs out. Every type is offered, since mail and cloud apps give one CSV file many types. */
export async function pickFile(): Promise<PickedFile | null> {
  const [picked] = (await getDocumentAsync()).assets ?? [];
  if (!picked) return null;
  const file = new File(picked.uri);
  return { name: picked.name, size: file.size, bytes: () => file.bytes() };
}
