import { parse } from 'csv-parse/sync';

/** One of a month's files, as text. `query` is that of GET /staff/month-end/file. */
export async function monthFile(potli, { token }, query) {
  const response = await fetch(
    `${potli.urls.api}/staff/month-end/file?${new URLSearchParams(query)}`,
    {
      headers: { authorization: `Bearer ${token}` },
    },
  );
  if (!response.ok) {
    throw new Error(
      `${query.name}: ${response.status} ${await response.text()}`,
    );
  }
  return response.text();
}

export const monthRows = async (...asked) =>
  parse(await monthFile(...asked), { columns: true });

export const skipTo = (potli, time) =>
  potli.advance(Math.ceil((new Date(time) - potli.ctx.clock.now()) / 1000));
