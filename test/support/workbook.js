import { constants, deflateRawSync } from 'node:zlib';
import escapeXml from 'escape-html';
import { strToU8, unzipSync, Zip, ZipPassThrough, zipSync } from 'fflate';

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

/** A workbook of a few megabytes whose sheet is 2 GB of rows. It has no checksum, which would take seconds to work out. */
export function workbookOfGigabytes() {
  const [filename, times] = ['xl/worksheets/0.xml', 2000];
  const rows = rowXml([1, 2]).repeat(25_000);
  // After a full flush, a compressed block can simply be repeated.
  const block = deflateRawSync(rows, { finishFlush: constants.Z_FULL_FLUSH });
  const chunks = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  const parts = unzipSync(workbookOf({ Items: [] }), {
    filter: ({ name }) => name !== filename,
  });
  for (const [path, bytes] of Object.entries(parts)) {
    const part = new ZipPassThrough(path);
    zip.add(part);
    part.push(bytes, true);
  }
  const sheet = { filename, compression: 8, size: rows.length * times, crc: 0 };
  zip.add(sheet);
  sheet.ondata(
    null,
    Buffer.concat([...Array(times).fill(block), deflateRawSync('')]),
    true,
  );
  zip.end();
  return Buffer.concat(chunks);
}
