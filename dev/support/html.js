export { html } from '../../server/platform/http/pages.js';

export const sendPage = (reply, page) =>
  reply.type('text/html; charset=utf-8').send(String(page));
