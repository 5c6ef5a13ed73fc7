import { shareTextFile } from './shareFile';

/** Prints from a hidden frame: in a browser, expo-print would print the app's own page. */
export async function printDocument(html: string): Promise<void> {
  const frame = document.createElement('iframe');
  frame.style.display = 'none';
  frame.srcdoc = html;
  frame.addEventListener('load', () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  });
  document.body.append(frame);
}

/** Downloads the document. The browser's print dialog saves it as a PDF. */
export function shareDocument(baseName: string, html: string): Promise<void> {
  return shareTextFile(`${baseName}.html`, html, 'text/html');
}
