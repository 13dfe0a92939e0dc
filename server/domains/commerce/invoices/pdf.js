import { formatAddress } from '../../../../rules/address.js';
import { amountInWords } from '../../../../rules/amountInWords.js';
import { formatRupees } from '../../../../rules/money.js';
import { stateNamed, stateWithCode } from '../../../../rules/states.js';
import {
  drawTable,
  frameOf,
  makeRoom,
  printEach,
  printedDate,
  QUIET,
  rule,
  write,
} from '../printing/index.js';
import { columnsOf } from './pdfColumns.js';

const GUTTER = 16;
const CLOSING_HEIGHT = 150;

const coded = state => state && `${state.name} (${state.code})`;

const addressLines = address => [
  formatAddress(address),
  coded(stateNamed(address.state)) ?? address.state,
];

/** Sets blocks side by side. Each is a caption and its lines, and one with no lines is left out. */
function drawBlocks(pdf, blocks) {
  const filled = Object.entries(blocks)
    .map(([caption, lines]) => [caption, [lines].flat().filter(Boolean)])
    .filter(([, lines]) => lines.length > 0);
  const frame = frameOf(pdf);
  const step = (frame.width + GUTTER) / filled.length;
  const top = pdf.y;
  const bottoms = filled.map(([caption, [first, ...rest]], place) => {
    const column = { x: frame.left + place * step, width: step - GUTTER };
    write(pdf, caption, { ...column, y: top, size: 7, color: QUIET });
    write(pdf, first, { ...column, size: 8.5, isBold: true });
    rest.forEach(line => write(pdf, line, { ...column, size: 8 }));
    return pdf.y;
  });
  pdf.y = Math.max(...bottoms);
}

function drawHeading(pdf, document) {
  const { seller, buyer, creditedNumber } = document;
  write(pdf, document.title, { size: 20, isBold: true });
  if (seller.gstin) {
    write(pdf, 'Original for recipient · Reverse charge: No', {
      size: 8,
      color: QUIET,
    });
  }
  rule(pdf, 8);
  drawBlocks(pdf, {
    Number: document.number,
    Date: printedDate(document.issuedAt),
    'Against invoice': creditedNumber && [
      creditedNumber,
      printedDate(document.creditedIssuedAt),
    ],
    Order: document.orderNumber,
    'Place of supply':
      seller.gstin && coded(stateWithCode(document.placeOfSupply)),
  });
  rule(pdf, 8);
  drawBlocks(pdf, {
    'Sold by': [
      seller.name,
      seller.address,
      seller.gstin && `GSTIN ${seller.gstin}`,
      seller.fssaiLicence && `FSSAI licence ${seller.fssaiLicence}`,
    ],
    'Billed to': [
      buyer.name,
      ...addressLines(buyer.address),
      buyer.gstin && `GSTIN ${buyer.gstin}`,
    ],
    'Delivered to': [buyer.address.name, ...addressLines(buyer.address)],
  });
  pdf.y += 12;
}

function drawClosing(pdf, { kind, seller, total }) {
  const taxP = total.amountP - total.taxableP;
  const label = kind === 'invoice' ? 'Total' : 'Total credited';
  const right = { align: 'right' };
  makeRoom(pdf, CLOSING_HEIGHT);
  pdf.y += 10;
  write(pdf, `${label} ${formatRupees(total.amountP)}`, {
    ...right,
    size: 13,
    isBold: true,
  });
  write(pdf, `${amountInWords(total.amountP, 'en')} only`, right);
  write(
    pdf,
    seller.gstin
      ? `This includes ${formatRupees(taxP)} of GST.`
      : 'The seller is not registered for GST, and has charged none.',
    { ...right, size: 8, color: QUIET },
  );
  if (seller.name) {
    write(pdf, `For ${seller.name}`, { ...right, y: pdf.y + 16, isBold: true });
    write(pdf, 'Authorised signatory', { ...right, y: pdf.y + 32, size: 8 });
  }
}

/** One PDF of those invoices and credit notes. */
export const printDocuments = documents =>
  printEach(documents, {
    title: documents.length === 1 ? documents[0].number : 'Invoices',
    footerOf: ({ title, number }) => `${title} ${number}`,
    async draw(pdf, document) {
      drawHeading(pdf, document);
      await drawTable(pdf, {
        columns: columnsOf(document),
        items: document.lines,
        size: 7.5,
      });
      drawClosing(pdf, document);
    },
  });
