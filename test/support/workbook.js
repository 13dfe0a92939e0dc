import escapeXml from 'escape-html';
import { strToU8, zipSync } from 'fflate';

/** The style of a cell such as `{xml: '<c s="1"><v>0.18</v></c>'}` is its place in this list. */
const FORMAT_IDS = [0, 9, 14, 4];

function cellXml(cell) {
  if (typeof cell === 'number') {
    return `<c><v>${cell}</v></c>`;
  }
  return cell.xml ?? `<c t="inlineStr"><is><t>${escapeXml(cell)}</t></is></c>`;
}

const rowXml = row => row.xml ?? `<row>${row.map(cellXml).join('')}</row>`;

/** An .xlsx file of `{sheetName: rows}`. A row or a cell may be given as `{xml}`. */
export function workbookOf(sheets) {
  const names = Object.keys(sheets);
  const each = write => names.map(write).join('');
  const parts = {
    'xl/workbook.xml': `<workbook><sheets>${each((name, n) => `<sheet name="${name}" r:id="r${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each((_, n) => `<Relationship Id="r${n}" Target="worksheets/${n}.xml"/>`)}</Relationships>`,
    'xl/styles.xml': `<styleSheet><cellXfs>${FORMAT_IDS.map(id => `<xf numFmtId="${id}"/>`).join('')}</cellXfs></styleSheet>`,
  };
  names.forEach((name, n) => {
    parts[`xl/worksheets/${n}.xml`] =
      `<worksheet><sheetData>${sheets[name].map(rowXml).join('')}</sheetData></worksheet>`;
  });
  const files = Object.entries(parts).map(([path, xml]) => [
    path,
    strToU8(xml),
  ]);
  return Buffer.from(zipSync(Object.fromEntries(files)));
}
