import { parseMobile, parseUpiQr, parseVpa } from '../../../../rules/index.js';
import {
  checkTransferAmount,
  cleanNote,
  MAX_NOTE_LENGTH,
} from '../../../../rules/transfers.js';
import { badField, parseField } from '../../../platform/errors.js';
import {
  idParams,
  listOf,
  nullable,
  object,
  paise,
  text,
} from '../../../platform/schemas.js';
import { listRecentPayees, resolvePayee } from './payees.js';
import { getReceived } from './received.js';
import { payee, received, transfer } from './schemas.js';
import { createTransfer, readTransfer } from './transfers.js';

// The most text that a QR code can hold.
const MAX_QR_LENGTH = 4296;

function readAddress(body) {
  if (Boolean(body.vpa) === Boolean(body.phone)) {
    throw badField('vpa', 'badRequest', 'Give either vpa or phone.');
  }
  return body.vpa
    ? { vpa: parseField(body, 'vpa', parseVpa) }
    : { phone: parseField(body, 'phone', parseMobile) };
}

function readTransferRequest(body) {
  const payeeVpa = parseField(body, 'payeeVpa', parseVpa);
  const code = body.qrText ? parseField(body, 'qrText', parseUpiQr) : null;
  if (code && code.payeeVpa !== payeeVpa) {
    throw badField(
      'payeeVpa',
      'payeeNotInCode',
      'The code names a different payee.',
    );
  }
  return {
    payeeVpa,
    amountP: parseField(body, 'amountP', amountP =>
      checkTransferAmount(amountP, code),
    ),
    note: cleanNote(body.note ?? code?.note) || null,
    qrText: body.qrText ?? null,
  };
}

export function routes(app, ctx) {
  app.post(
    '/upi/resolve',
    {
      schema: {
        summary: 'The bank’s name for a UPI ID or a mobile number',
        body: object({}, { vpa: text(300), phone: text(40) }),
        response: { 200: payee },
      },
    },
    ({ userId, body }) => resolvePayee(ctx, userId, readAddress(body)),
  );

  app.get(
    '/payees',
    {
      schema: {
        summary: 'Those paid most recently',
        response: { 200: listOf(payee) },
      },
    },
    async ({ userId }) => ({ items: await listRecentPayees(ctx, userId) }),
  );

  app.post(
    '/transfers',
    {
      schema: {
        summary:
          'Prepare a transfer, to pay with the purpose “transfer”. `repeats` names a payment that it may repeat',
        body: object(
          { payeeVpa: text(300), amountP: paise },
          {
            note: nullable(text(MAX_NOTE_LENGTH, 0)),
            qrText: nullable(text(MAX_QR_LENGTH)),
          },
        ),
        response: { 200: transfer },
      },
    },
    ({ userId, body }) =>
      createTransfer(ctx, userId, readTransferRequest(body)),
  );

  app.get(
    '/transfers/:id',
    {
      schema: {
        summary: 'One transfer',
        params: idParams,
        response: { 200: transfer },
      },
    },
    ({ userId, params }) => readTransfer(ctx, userId, params.id),
  );

  app.get(
    '/received-transfers/:id',
    {
      schema: {
        summary: 'One transfer that another user sent',
        params: idParams,
        response: { 200: received },
      },
    },
    ({ userId, params }) => getReceived(ctx, userId, params.id),
  );
}
