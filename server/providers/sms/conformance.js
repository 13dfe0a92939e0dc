import { SMS_TEMPLATES, smsMessage } from './templates.js';

const sampleVariables = text =>
  Object.fromEntries(
    [...text.matchAll(/\{(\w+)\}/g)].map(([, name]) => [name, '000000']),
  );

// A carrier drops an unregistered text in silence, so only the operator's phone shows a pass.
export default Object.entries(SMS_TEMPLATES).map(([template, text]) => {
  const [name, language] = template.split('.');
  const variables = sampleVariables(text);
  return {
    title: `sends ${template} to your number; see that it arrives`,
    needs: ['phone'],
    run: (sms, { phone }) =>
      sms.send(smsMessage({ phone, name, language, variables })),
  };
});
