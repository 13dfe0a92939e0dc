import { readFileSync } from 'node:fs';
import { html } from '../../../dev/support/html.js';

const SHEET_SIZE = 5;

const figure = ({ name, path }) =>
  html`<figure>
    <img src="data:image/png;base64,${readFileSync(path, 'base64')}" />
    <figcaption>${name}</figcaption>
  </figure>`;

async function writeContactSheet(browser, shots, path) {
  const page = await browser.newPage();
  await page.setContent(
    String(
      html`<style>
          main {
            display: flex;
            gap: 32px;
            width: max-content;
            padding: 32px;
            background: #e4ded2;
          }
          figure {
            margin: 0;
            font: 20px/2 sans-serif;
            text-align: center;
          }
          img {
            display: block;
            height: 844px;
            border-radius: 32px;
            outline: 1px solid #bbb4a5;
          }
        </style>
        <main>${shots.map(figure)}</main>`,
    ),
  );
  await page.locator('main').screenshot({ path });
  await browser.closePages();
}

/** Sets `shots`, each `{name, path}`, side by side, a few to a picture. */
export async function writeContactSheets(browser, shots, pathOfSheet) {
  for (let first = 0; first < shots.length; first += SHEET_SIZE) {
    const path = pathOfSheet(first / SHEET_SIZE + 1);
    await writeContactSheet(
      browser,
      shots.slice(first, first + SHEET_SIZE),
      path,
    );
    console.log(path);
  }
}
