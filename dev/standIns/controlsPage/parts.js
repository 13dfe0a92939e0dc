import { html } from '../../support/html.js';

export const panel = (title, content) =>
  html`<section aria-label="${title}">
    <h2>${title}</h2>
    <div tabindex="0">${content}</div>
  </section>`;

/** Posts `body` to `path`, then shows `done`, in which `{field}` stands for a field of the reply. */
export const button = (label, path, body, done = `Done: ${label}`) =>
  html`<button
    data-path="${path}"
    data-body="${JSON.stringify(body)}"
    data-done="${done}"
  >
    ${label}
  </button>`;

export const listOr = (whenEmpty, items, render) =>
  items.length
    ? html`<ul>
        ${items.map(item => html`<li>${render(item)}</li>`)}
      </ul>`
    : html`<p>${whenEmpty}</p>`;
