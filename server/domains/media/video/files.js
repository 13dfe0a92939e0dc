import { mkdir, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { newId } from '../../../platform/ids.js';

export const PLAYLIST = 'index.m3u8';

export const videoFolder = ({ settings }) =>
  resolve(settings.VIDEO_DIR ?? join(settings.DATA_DIR, 'videos'));

export const removeStream = (ctx, id) =>
  rm(join(videoFolder(ctx), id), { recursive: true, force: true });

/** Runs `fill({id, folder})` on a new stream's folder, which is removed again if that fails. */
export async function withNewStream(ctx, fill) {
  const id = newId();
  const folder = join(videoFolder(ctx), id);
  await mkdir(folder, { recursive: true });
  try {
    return await fill({ id, folder });
  } catch (error) {
    await removeStream(ctx, id);
    throw error;
  }
}
