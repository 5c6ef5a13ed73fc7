import { unparse } from 'papaparse';

/** A money cell. It is written with a decimal comma, so that a spreadsheet can sum it. */
export interface CsvAmount {
  cents: number;
}

export type CsvCell = string | number | CsvAmount;

const BYTE_ORDER_MARK = '\ufeff';

/** Matches what a spreadsheet would evaluate, except a negative amount such as "-0,64". */
const FORMULA_PATTERN = /^(?!-\d+,\d\d$)(\s*[=+\-@]|[\t\r])/;

function formatCell(cell: CsvCell): string | number {
  return typeof cell === 'object' ? (cell.cents / 100).toFixed(2).replace('.', ',') : cell;
}

/** Serializes rows as German Excel expects them: UTF-8 with a BOM, semicolons and CRLF. */
export function createCsv(rows: readonly (readonly CsvCell[])[]): string {
  const cells = rows.map((row) => row.map(formatCell));
  return BYTE_ORDER_MARK + unparse(cells, { delimiter: ';', escapeFormulae: FORMULA_PATTERN });
}
