import { email, url } from 'envalid';
import { defineModule } from '../../../platform/defineModule.js';
import { deliverMail } from './smtp.js';

export default defineModule({
  settings: {
    SMTP_URL: url({ default: undefined }),
    MAIL_FROM: email({
      default: undefined,
      requiredWhen: ({ SMTP_URL }) => Boolean(SMTP_URL),
      desc: 'the address that mail is sent from',
    }),
  },
  jobs: { 'mail.send': deliverMail },
});
