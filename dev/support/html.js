import escapeHtml from 'escape-html';

class Markup extends String {}

const render = value =>
  [value]
    .flat()
    .map(part => (part instanceof Markup ? part : escapeHtml(part || '')))
    .join('');

/** A template whose values stay text, unless they came from `html` themselves. */
export const html = (strings, ...values) =>
  new Markup(String.raw({ raw: strings }, ...values.map(render)));

export const sendPage = (reply, page) =>
  reply.type('text/html; charset=utf-8').send(String(page));
