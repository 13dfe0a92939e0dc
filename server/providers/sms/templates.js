/** Every SMS that Potli sends, exactly as it must be registered. Carriers drop any other text. */
export const SMS_TEMPLATES = {
  'signInCode.en':
    '{code} is your Potli sign-in code. It works for 5 minutes. Potli never calls to ask for it.',
  'signInCode.hi':
    '{code} आपका पोटली साइन-इन कोड है। यह 5 मिनट चलेगा। इसे किसी को न बताएँ।',
};

/** What `sms.send` takes. */
export function smsMessage({ phone, name, language = 'en', variables }) {
  const template = `${name}.${language}`;
  const text = SMS_TEMPLATES[template].replace(
    /\{(\w+)\}/g,
    (_blank, variable) => variables[variable],
  );
  return { phone, template, variables, text };
}
