import { parseMobile, parseUpiQr, parseVpa } from '../../../../rules/index.js';
import {
  checkTransferAmount,
  cleanNote,
  MAX_NOTE_LENGTH,
  ORIGINS,
} from '../../../../rules/transfers.js';
import { parseUpiNumber } from '../../../../rules/typedInput.js';
import { badField, parseField } from '../../../platform/errors.js';
import {
  enumOf,
  idParams,
  listOf,
  nullable,
  object,
  paise,
  text,
} from '../../../platform/schemas.js';
import { isStranger, listRecentPayees, resolvePayee } from './payees.js';
import { getReceived } from './received.js';
import { payee, received, resolvedPayee, transfer } from './schemas.js';
import { createTransfer, readTransfer } from './transfers.js';

// The most text that a QR code can hold.
const MAX_QR_LENGTH = 4296;

const ADDRESS_PARSERS = {
  vpa: parseVpa,
  phone: parseMobile,
  number: parseUpiNumber,
};

function readAddress(body) {
  const [field, ...others] = Object.keys(ADDRESS_PARSERS).filter(
    name => body[name],
  );
  if (!field || others.length > 0) {
    throw badField('vpa', 'badRequest', 'Give one of vpa, phone and number.');
  }
  const address = parseField(body, field, ADDRESS_PARSERS[field]);
  return field === 'vpa' ? { vpa: address } : { number: address };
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
    via: body.via ?? (code ? 'scan' : 'typed'),
  };
}

export function routes(app, ctx) {
  app.post(
    '/upi/resolve',
    {
      schema: {
        summary:
          'The bank’s name for a UPI ID, a mobile number or a UPI number',
        body: object({}, { vpa: text(300), phone: text(40), number: text(40) }),
        response: { 200: resolvedPayee },
      },
    },
    async ({ userId, body }) => {
      const found = await resolvePayee(ctx, userId, readAddress(body));
      return { ...found, isStranger: await isStranger(ctx, userId, found) };
    },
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
            via: enumOf(ORIGINS),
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
        summary: 'One transfer that reached a linked account',
        params: idParams,
        response: { 200: received },
      },
    },
    ({ userId, params }) => getReceived(ctx, userId, params.id),
  );
}
