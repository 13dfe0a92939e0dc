/** The SMS sender. */
export default {
  /**
   * `{phone, template, variables, text}`, where `phone` is ten digits. `template` is a name from
   * templates.js, which the adapter maps to its DLT id, and `text` is that template filled with
   * `variables`. Rejects when the message was not accepted.
   */
  send: 'required',
};
