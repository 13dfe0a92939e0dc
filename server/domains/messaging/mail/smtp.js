import { createTransport } from 'nodemailer';

// Well inside a job's lease, so that no other process sends the same mail meanwhile.
const WAIT_MS = 10_000;

const isAddressRefused = ({ command, responseCode }) =>
  command === 'RCPT TO' && responseCode >= 500;

/** The job behind `sendMail`. A repeat has the same Message-ID, by which mailboxes drop it. */
export async function deliverMail(
  { settings, log },
  { id, to, subject, text },
) {
  const { SMTP_URL, MAIL_FROM } = settings;
  if (!SMTP_URL) {
    log.warn('a mail was not sent, because SMTP_URL is not set');
    return;
  }
  const transport = createTransport({
    url: SMTP_URL,
    requireTLS: new URL(SMTP_URL).searchParams.get('ignoreTLS') !== 'true',
    connectionTimeout: WAIT_MS,
    greetingTimeout: WAIT_MS,
    socketTimeout: WAIT_MS,
  });
  try {
    await transport.sendMail({
      from: { name: 'Potli', address: MAIL_FROM },
      to: { address: to },
      messageId: `<${id}@${MAIL_FROM.split('@')[1]}>`,
      subject,
      text,
    });
  } catch (error) {
    if (!isAddressRefused(error)) {
      throw error;
    }
    log.warn({ mailId: id }, 'the mail server refused an address for good');
  }
}
