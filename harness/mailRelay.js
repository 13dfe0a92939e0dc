import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';

/** An SMTP relay that refuses each recipient with `relay.refusal`, `[code, text]`, or leaves it waiting while `relay.hangs`. */
export async function startMailRelay() {
  const waiting = [];
  const relay = { refusal: null, hangs: false, accepted: 0 };
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo(_address, _session, done) {
      if (relay.hangs) {
        waiting.push(done);
        return;
      }
      const [responseCode, text] = relay.refusal ?? [];
      done(text && Object.assign(new Error(text), { responseCode }));
    },
    onData(stream, _session, done) {
      relay.accepted += 1;
      stream.on('end', done).resume();
    },
  });
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1').unref();
  await once(listener, 'listening');
  return Object.assign(relay, {
    url: `smtp://127.0.0.1:${listener.address().port}?ignoreTLS=true`,
    waitingCount: () => waiting.length,
    recover() {
      Object.assign(relay, { refusal: null, hangs: false });
      waiting.splice(0).forEach(done => done());
    },
  });
}
