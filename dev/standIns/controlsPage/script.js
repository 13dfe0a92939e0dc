/* eslint-env browser */
const POLL_MS = 2000;

const live = document.getElementById('live');
const output = document.querySelector('output');
let shownPanels;

async function refresh() {
  const response = await fetch('/live');
  const panels = await response.text();
  // Left alone while nothing has changed, so that a selection or a scroll stays put.
  if (response.ok && panels !== shownPanels) {
    live.innerHTML = shownPanels = panels;
  }
}

async function post({ path, body, done }) {
  const response = await fetch(path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });
  const reply = await response.json();
  output.value = response.ok
    ? done.replace(/\{(\w+)\}/g, (_, field) => reply[field])
    : reply.message;
  await refresh();
}

function reportSilence() {
  output.value = 'Potli did not answer. Is it still running?';
}

document.addEventListener('click', async ({ target }) => {
  if (target.dataset.path) {
    target.disabled = true;
    await post(target.dataset).catch(reportSilence);
    target.disabled = false;
  }
});

setInterval(() => refresh().catch(reportSilence), POLL_MS);
