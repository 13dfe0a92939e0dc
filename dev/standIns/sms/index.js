import {
  SMS_TEMPLATES,
  smsMessage,
} from '../../../server/providers/sms/templates.js';
import { openInbox } from '../../support/inbox.js';

function isRegistered({ template, variables, text }) {
  if (!Object.hasOwn(SMS_TEMPLATES, template)) {
    return false;
  }
  const [name, language] = template.split('.');
  return smsMessage({ name, language, variables }).text === text;
}

export default {
  open(place) {
    const inbox = openInbox(place, 'sms');
    const dropped = openInbox(place, 'sms-dropped');
    // As with a real carrier, the sender accepts a text that then never arrives.
    const send = async message =>
      (isRegistered(message) ? inbox : dropped).add(message);
    return {
      providers: { sms: { send } },
      controls(app) {
        app.get('/sms', async ({ query }) => inbox.list(query));
        app.get('/sms/dropped', async ({ query }) => dropped.list(query));
      },
    };
  },
};
