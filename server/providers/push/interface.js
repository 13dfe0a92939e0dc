/** The push service. Without one, notices are still listed in the app and sent over the hub. */
export default {
  /**
   * `{devices: [{token, platform}], notice: {id, title, text, about}}` gives `{goneTokens}`, those
   * that the service no longer knows. Rejects when the message was not accepted; it is then sent
   * again, and the app shows each `id` once.
   */
  send: 'required',
};
