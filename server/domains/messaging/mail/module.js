import { email, url } from 'envalid';
import { defineModule } from '../../../platform/defineModule.js';
import { closeConnections, deliverMail } from './smtp.js';

export default defineModule({
  settings: {
    SMTP_URL: url({ default: undefined }),
    MAIL_FROM: email({
      default: undefined,
      requiredWhen: ({ SMTP_URL }) => Boolean(SMTP_URL),
      desc: 'the address that mail is sent from',
    }),
  },
  start: ctx => () => closeConnections(ctx),
  jobs: { 'mail.send': deliverMail },
});
