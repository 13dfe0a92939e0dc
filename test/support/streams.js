import assert from 'node:assert/strict';

export async function statusOf(url) {
  const response = await fetch(url);
  await response.arrayBuffer();
  return response.status;
}

/** The addresses that a playlist names. */
export async function filesOf(playlistUrl) {
  const playlist = await (await fetch(playlistUrl)).text();
  return playlist
    .match(/[\w-]+\.(m3u8|mp4|m4s)/g)
    .map(name => new URL(name, playlistUrl).href);
}

export const assertAllAnswer = async (urls, status) =>
  assert.deepEqual(
    [...new Set(await Promise.all(urls.map(statusOf)))],
    [status],
  );

export const BLANK = { durationS: 60, writeStream: async () => {} };
