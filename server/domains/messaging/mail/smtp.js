import { createTransport } from 'nodemailer';

const WAIT_MS = 10_000;

// RFC 3463's codes for a mailbox that does not exist, and the words of servers that give none. Any
// other refusal, such as of relaying, a password or a quota, is the operator's to mend.
const NO_SUCH_MAILBOX =
  /\b5\.(1\.([1236]|10)|2\.1)\b|no such (user|mailbox|recipient)|(user|recipient) unknown|unknown (user|recipient)|(mailbox|account) does not exist/i;

// Postfix and Exim refuse an unknown MAIL_FROM at the same step, and in the same words.
const ABOUT_THE_SENDER = /\bsender (address|verif)/i;

const isAddressRefused = ({ command, responseCode, response }) =>
  command === 'RCPT TO' &&
  responseCode >= 500 &&
  NO_SUCH_MAILBOX.test(response) &&
  !ABOUT_THE_SENDER.test(response);

const transports = new WeakMap();

/** Connections are opened as they are needed, and closed when they have been idle for `WAIT_MS`. */
function transportFor(settings) {
  if (!transports.has(settings)) {
    const url = settings.SMTP_URL;
    const transport = createTransport({
      url,
      pool: true,
      maxConnections: 16,
      requireTLS: new URL(url).searchParams.get('ignoreTLS') !== 'true',
      connectionTimeout: WAIT_MS,
      greetingTimeout: WAIT_MS,
      socketTimeout: WAIT_MS,
    });
    transports.set(settings, transport);
  }
  return transports.get(settings);
}

export function closeConnections({ settings }) {
  transports.get(settings)?.close();
  transports.delete(settings);
}

/** The job behind `sendMail`. A repeat has the same Message-ID, by which mailboxes drop it. */
export async function deliverMail(
  { settings, log },
  { id, to, subject, text, attachments = [] },
) {
  const { SMTP_URL, MAIL_FROM } = settings;
  if (!SMTP_URL) {
    log.warn('a mail was not sent, because SMTP_URL is not set');
    return;
  }
  try {
    await transportFor(settings).sendMail({
      from: { name: 'Potli', address: MAIL_FROM },
      to: { address: to },
      messageId: `<${id}@${MAIL_FROM.split('@')[1]}>`,
      subject,
      text,
      attachments: attachments.map(({ filename, base64 }) => ({
        filename,
        content: base64,
        encoding: 'base64',
      })),
    });
  } catch (error) {
    if (!isAddressRefused(error)) {
      throw error;
    }
    log.warn({ mailId: id }, 'the mail server refused an address for good');
  }
}
