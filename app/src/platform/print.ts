import type { Printable } from '@rollbook/core/documents/page';
import { PAGE_MARGINS } from '@rollbook/core/documents/paper';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import pLimit from 'p-limit';

// Android may hang when asked for two PDFs at once.
const oneAtATime = pLimit(1);

/** Makes the PDF and opens the share sheet. */
export const print = ({ name, html, paper }: Printable): Promise<void> =>
  oneAtATime(async () => {
    // iOS takes its margins from here, and Android from the page's own styles.
    const { uri } = await printToFileAsync({ html, width: paper.width, height: paper.height, margins: PAGE_MARGINS });
    // The file is made under a random name, which whoever receives it would see.
    const named = new File(Paths.cache, `${name}.pdf`);
    await new File(uri).move(named, { overwrite: true });
    await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: name });
  });
