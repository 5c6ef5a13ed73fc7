import escapeHtml from 'escape-html';

import type { Receipt, ReceiptRow } from './receipt';

const STYLESHEET = `
  body { max-width: 420px; margin: 48px auto; padding: 0 16px; font: 14px/1.45 system-ui, sans-serif; overflow-wrap: anywhere; }
  header, footer { padding: 16px 0; text-align: center; }
  h1 { margin: 4px 0; font-size: 24px; }
  section { padding: 12px 0; border-top: 1px dashed gray; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  td { padding: 3px 0; vertical-align: top; }
  td + td { padding-left: 16px; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  small { display: block; color: dimgray; }
  .emphasized { font-weight: 700; }
`;

function renderRow({ label, detail = '', values, isEmphasized }: ReceiptRow): string {
  const labelCell = `<td>${escapeHtml(label)}<small>${escapeHtml(detail)}</small></td>`;
  const valueCells = values.map((value) => `<td>${escapeHtml(value)}</td>`).join('');
  return `<tr${isEmphasized ? ' class="emphasized"' : ''}>${labelCell}${valueCells}</tr>`;
}

function renderSection(rows: ReceiptRow[]): string {
  return `<section><table>${rows.map(renderRow).join('')}</table></section>`;
}

/** Returns a self-contained document for printing and for the PDF. */
export function renderReceiptHtml(receipt: Receipt): string {
  const title = escapeHtml(receipt.title);
  const cafeName = escapeHtml(receipt.cafeName);
  return `<!doctype html>
<html lang="${receipt.language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} ${cafeName}</title>
<style>${STYLESHEET}</style>
</head>
<body>
<header>${title}<h1>${cafeName}</h1>${escapeHtml(receipt.cafeAddress)}</header>
${receipt.sections.map(renderSection).join('\n')}
<footer><small>${escapeHtml(receipt.footer)}</small></footer>
</body>
</html>`;
}
