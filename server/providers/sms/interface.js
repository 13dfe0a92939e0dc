/** The SMS sender. */
export default {
  /** `{phone, text}`, where `phone` is ten digits. Rejects when the message was not accepted. */
  send: 'required',
};
