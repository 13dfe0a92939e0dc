import { sendMail } from '../../../platform/outbox.js';
import { getUser } from '../../identity/index.js';
import { fileNameOf } from './links.js';
import { printDocuments } from './pdf.js';
import { documentsByIds } from './queries.js';

const attachmentOf = async document => ({
  filename: fileNameOf(document),
  base64: (await printDocuments([document])).toString('base64'),
});

/** A job, so that nothing is printed while a series of numbers is locked. */
export async function mailDocuments(ctx, { userId, ids }) {
  const { email, language } = await getUser(ctx, userId);
  if (!email) {
    return;
  }
  const documents = await documentsByIds(ctx, ids);
  const [{ id, kind, orderNumber: number }] = documents;
  const t = ctx.wordingIn(language);
  await sendMail(ctx, {
    id,
    to: email,
    subject: t(`${kind}Mail.subject`, { number }),
    text: t(`${kind}Mail.text`, { number }),
    attachments: await Promise.all(documents.map(attachmentOf)),
  });
}
