import { openInbox } from '../../support/inbox.js';

export default {
  open(place) {
    const inbox = openInbox(place, 'sms');
    return {
      providers: { sms: { send: async message => inbox.add(message) } },
      controls: app => app.get('/sms', async ({ query }) => inbox.list(query)),
    };
  },
};
