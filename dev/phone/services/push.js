import { newRequestId } from '../../../app/src/utils/requestId';

const POLL_MS = 2000;

/** Push, over the stand-in service. Each run of the app is a new device, so nothing old is replayed. */
export function standInPush({ apiUrl }) {
  const token = newRequestId();
  const deliveredIds = new Set();

  async function undelivered() {
    const response = await fetch(`${apiUrl}/stand-ins/push/${token}`);
    const { items } = await response.json();
    return items.filter(({ id }) => !deliveredIds.has(id)).reverse();
  }

  return {
    register: async () => token,
    onMessage(callback) {
      const poll = setInterval(async () => {
        for (const notice of await undelivered().catch(() => [])) {
          deliveredIds.add(notice.id);
          callback(notice);
        }
      }, POLL_MS);
      return () => clearInterval(poll);
    },
  };
}
