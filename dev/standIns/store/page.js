import { formatRupees } from '../../../rules/index.js';
import { istDay } from '../../../rules/time.js';
import { html } from '../../support/html.js';

const choices = id =>
  html`<form method="post" enctype="text/plain">
    <button formaction="/store/manage/${id}/cancel">Cancel subscription</button>
    <button formaction="/store/manage/${id}/refund">Refund and end now</button>
  </form>`;

export const managePage = ({ id, priceP, expiresAt, willRenew }) =>
  html`<!DOCTYPE html>
    <html lang="en">
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <link rel="icon" href="data:," />
      <title>Stand-in app store</title>
      <style>
        body {
          max-width: 26rem;
          margin: 3rem auto;
          padding: 0 1rem;
          font: 1rem/1.5 system-ui;
        }
        button {
          width: 100%;
          min-height: 48px;
          margin-top: 0.5rem;
          font: inherit;
        }
      </style>
      <main>
        <p>Stand-in app store</p>
        <h1>Potli membership</h1>
        <p>${formatRupees(priceP)} a month</p>
        <p>
          ${willRenew ? 'Renews on' : 'Cancelled. Last day:'}
          ${istDay(expiresAt)}
        </p>
        ${willRenew && choices(id)}
      </main>
    </html>`;
