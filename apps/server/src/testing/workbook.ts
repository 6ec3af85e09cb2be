import { strToU8, zipSync } from 'fflate';

type Cell = string | number | boolean | Date | null | undefined;

const RELATION = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const DAYS_TO_1970 = 25_569;

const escaped = (text: string): string => text.replace(/[&<>"]/g, (mark) => `&#${mark.charCodeAt(0)};`);
const columnName = (at: number): string =>
  (at < 26 ? '' : columnName(Math.floor(at / 26) - 1)) + String.fromCharCode(65 + (at % 26));

/** The parts of an XLSX file that hold its data. A sheet is its rows, or their XML. */
export function workbookOf(sheets: Record<string, Cell[][] | string>): Buffer {
  const texts = new Map<string, number>();
  function cellXml(cell: Cell, address: string): string {
    if (cell === null || cell === undefined || cell === '') return '';
    if (cell instanceof Date) return `<c r="${address}" s="1"><v>${cell.getTime() / 86_400_000 + DAYS_TO_1970}</v></c>`;
    if (typeof cell !== 'string')
      return `<c r="${address}" t="${typeof cell === 'boolean' ? 'b' : 'n'}"><v>${Number(cell)}</v></c>`;
    if (!texts.has(cell)) texts.set(cell, texts.size);
    return `<c r="${address}" t="s"><v>${texts.get(cell)}</v></c>`;
  }
  const rowXml = (cells: Cell[], above: number): string =>
    `<row r="${above + 1}">${cells.map((cell, at) => cellXml(cell, `${columnName(at)}${above + 1}`)).join('')}</row>`;

  const names = Object.keys(sheets);
  const parts: Record<string, string> = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATION}"><sheets>${names.map((name, at) => `<sheet name="${escaped(name)}" sheetId="${at + 1}" r:id="r${at}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${names.map((_, at) => `<Relationship Id="r${at}" Type="${RELATION}/worksheet" Target="worksheets/sheet${at}.xml"/>`).join('')}</Relationships>`,
    'xl/styles.xml': '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
  };
  Object.values(sheets).forEach((rows, at) => {
    const xml = typeof rows === 'string' ? rows : rows.map(rowXml).join('');
    parts[`xl/worksheets/sheet${at}.xml`] = `<worksheet><sheetData>${xml}</sheetData></worksheet>`;
  });
  parts['xl/sharedStrings.xml'] =
    `<sst>${Array.from(texts.keys(), (text) => `<si><t>${escaped(text)}</t></si>`).join('')}</sst>`;
  const files = Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)] as const);
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 1 }));
}
