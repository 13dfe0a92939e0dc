export { issueCreditNotes, issueInvoices } from './issue.js';
export {
  invoiceListSchema,
  invoiceSummarySchema,
  listInvoices,
} from './list.js';
export { printDocuments } from './pdf.js';
export { documentsByIds, invoicesColumn } from './queries.js';
