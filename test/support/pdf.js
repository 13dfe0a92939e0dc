import assert from 'node:assert/strict';

/** How many pages the PDF in a `fetch` response has. */
export async function pageCountOf(response) {
  const source = await response.text();
  assert.ok(source.startsWith('%PDF-'), source.slice(0, 200));
  return source.match(/\/Type \/Page\b/g).length;
}
