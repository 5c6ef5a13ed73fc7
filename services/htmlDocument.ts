import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/** In points. The library's default is US Letter. */
const A4_SIZE = { width: 595, height: 842 };

export async function printDocument(html: string): Promise<void> {
  try {
    await printAsync({ html, ...A4_SIZE });
  } catch (error) {
    // iOS rejects when the user closes the print dialog.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

/** Renders `html` to a PDF and opens the share sheet, from which it can be saved or sent. */
export async function shareDocument(baseName: string, html: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, ...A4_SIZE });
  const namedFile = new File(Paths.cache, `${baseName}.pdf`);
  await new File(uri).move(namedFile, { overwrite: true });
  await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
