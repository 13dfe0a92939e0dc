import { JsonHubProtocol, MessageType } from '@microsoft/signalr';

// Microsoft's client gives up after 30 s of silence, and itself pings every 15 s.
const PING_EVERY_S = 15;
const HANDSHAKE_WITHIN_S = 15;
const SILENT_FOR_AT_MOST_S = 90;
const END_OF_MESSAGE = '\u001e';

const protocol = new JsonHubProtocol();
const PING = protocol.writeMessage({ type: MessageType.Ping });

export const callMessage = (target, argument) =>
  protocol.writeMessage({
    type: MessageType.Invocation,
    target,
    arguments: [argument],
  });

function asksForJson(handshake) {
  try {
    return (
      JSON.parse(String(handshake).split(END_OF_MESSAGE)[0]).protocol ===
      protocol.name
    );
  } catch {
    return false;
  }
}

/** One client's side of SignalR's hub protocol. A class, so that thousands share its methods. */
export class Connection {
  ageS = 0;
  silentS = 0;
  isReady = false;

  constructor(socket, session) {
    this.socket = socket;
    this.session = session;
    socket.on('message', data => this.hear(data));
  }

  // The hub has no methods to call, so all that follows the handshake is only a sign of life.
  hear(data) {
    this.silentS = 0;
    if (this.isReady) {
      return;
    }
    this.isReady = asksForJson(data);
    const answer = this.isReady ? {} : { error: 'Use the json protocol.' };
    this.socket.send(JSON.stringify(answer) + END_OF_MESSAGE);
    if (!this.isReady) {
      this.socket.close();
    }
  }

  write(message) {
    if (this.isReady) {
      this.socket.send(message);
    }
  }

  close({ allowReconnect }) {
    this.write(
      protocol.writeMessage({ type: MessageType.Close, allowReconnect }),
    );
    this.socket.close();
  }

  /** Closes it if its token has run out, so that the client comes back with a fresh one. */
  expire(now) {
    const isExpired = this.session.expiresAt.getTime() <= now.getTime();
    if (isExpired) {
      this.close({ allowReconnect: true });
    }
    return isExpired;
  }

  send(message, now) {
    if (!this.expire(now)) {
      this.write(message);
    }
  }

  passSecond(now) {
    const patienceS = this.isReady ? SILENT_FOR_AT_MOST_S : HANDSHAKE_WITHIN_S;
    if (++this.silentS > patienceS) {
      this.socket.terminate();
    } else if (!this.expire(now) && ++this.ageS % PING_EVERY_S === 0) {
      this.write(PING);
    }
  }
}
