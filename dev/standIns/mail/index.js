import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { openInbox } from '../../support/inbox.js';

const noSuchMailbox = () =>
  Object.assign(new Error('No such mailbox'), { responseCode: 550 });

const createSink = inbox =>
  new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, done) =>
      done(address.endsWith('.invalid') ? noSuchMailbox() : null),
    onData(stream, { envelope }, done) {
      buffer(stream)
        .then(raw => PostalMime.parse(raw))
        .then(({ from, subject, text, attachments }) => {
          for (const { address: to } of envelope.rcptTo) {
            inbox.add({
              from: from.address,
              to,
              subject,
              text: text.trim(),
              attachments: attachments.map(({ filename, content }) => ({
                filename,
                bytes: content.byteLength,
              })),
            });
          }
        })
        .then(done, done);
    },
  });

// Each server process has a sink of its own, on a port that the system picks. All write to one
// file, which is why the list is read afresh each time.
export default {
  async open(place) {
    const sink = createSink(openInbox(place, 'mail'));
    const listener = sink.listen(0, '127.0.0.1').unref();
    await once(listener, 'listening');
    // A sender that hangs up midway must not end the demo.
    sink.on('error', () => {});
    return {
      settings: {
        SMTP_URL: `smtp://127.0.0.1:${listener.address().port}?ignoreTLS=true`,
        MAIL_FROM: 'hello@potli.example',
      },
      controls: app =>
        app.get('/mail', async ({ query }) =>
          openInbox(place, 'mail').list(query),
        ),
      close: () => new Promise(closed => sink.close(closed)),
    };
  },
};
