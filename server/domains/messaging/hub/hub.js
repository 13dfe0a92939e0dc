import { callMessage, Connection } from './connection.js';

const MAX_CONNECTIONS_PER_USER = 100;

/** This process's connections, by user. One timer serves them all. */
export function openHub({ clock }) {
  const byUser = new Map();

  const forEachConnection = visit =>
    byUser.forEach(connections => connections.forEach(visit));

  const timer = setInterval(() => {
    const now = clock.now();
    forEachConnection(connection => connection.passSecond(now));
  }, 1000).unref();

  function leave(connection) {
    const { userId } = connection.session;
    const connections = byUser.get(userId);
    if (connections?.delete(connection) && connections.size === 0) {
      byUser.delete(userId);
    }
  }

  return {
    join(socket, session) {
      const connection = new Connection(socket, session);
      const connections = byUser.get(session.userId) ?? new Set();
      byUser.set(session.userId, connections.add(connection));
      socket.on('close', () => leave(connection));
      if (connections.size > MAX_CONNECTIONS_PER_USER) {
        const [oldest] = connections;
        leave(oldest);
        oldest.close({ allowReconnect: false });
      }
    },

    call(userId, method, argument, exceptSessionId) {
      byUser.get(userId)?.forEach(connection => {
        if (connection.session.id !== exceptSessionId) {
          connection.send(callMessage(method, argument), clock.now());
        }
      });
    },

    endSession: sessionId =>
      forEachConnection(connection => {
        if (connection.session.id === sessionId) {
          connection.close({ allowReconnect: false });
        }
      }),

    /** A client fetches its orders afresh whenever it connects. */
    reconnectAll: () =>
      forEachConnection(connection =>
        connection.close({ allowReconnect: true }),
      ),

    close() {
      clearInterval(timer);
      // A phone in a tunnel never answers a polite close, and would hold up the shutdown.
      forEachConnection(connection => {
        connection.close({ allowReconnect: true });
        connection.socket.terminate();
      });
    },
  };
}
