import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { open } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import fastifyStatic from '@fastify/static';
import { waitForLock } from 'fs-native-extensions';

const ROOT = fileURLToPath(new URL('../../', import.meta.url));
const DIST = join(ROOT, 'dist');
const VITE = join(ROOT, 'node_modules/vite/bin/vite.js');

const filesAt = path =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .flatMap(name => filesAt(join(path, name)))
    : [path];

function fingerprintOf(sources) {
  const hash = createHash('sha1');
  for (const file of sources.flatMap(source => filesAt(join(ROOT, source)))) {
    hash.update(file.slice(ROOT.length)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

async function whileLocked(lockFile, work) {
  const lock = await open(lockFile, 'a');
  try {
    await waitForLock(lock.fd);
    await work();
  } finally {
    await lock.close();
  }
}

/**
 * A site that Vite builds into dist/<name>, served at /<name>/. Paths are from the repository's root.
 * An installed package has no Vite, and serves the copy that it was packed with.
 */
export function builtSite({ name, configFile, sources }) {
  const outDir = join(DIST, name);
  const stampFile = join(outDir, '.sources');
  let building = null;

  async function buildIfStale() {
    const fingerprint = fingerprintOf([
      ...sources,
      configFile,
      'package-lock.json',
    ]);
    if (
      existsSync(stampFile) &&
      readFileSync(stampFile, 'utf8') === fingerprint
    ) {
      return;
    }
    await promisify(execFile)(
      process.execPath,
      [
        VITE,
        'build',
        `--config=${configFile}`,
        `--base=/${name}/`,
        `--outDir=${outDir}`,
        '--emptyOutDir',
      ],
      {
        cwd: ROOT,
        env: { ...process.env, NODE_ENV: 'production', NO_COLOR: '1' },
      },
    );
    writeFileSync(stampFile, fingerprint);
  }

  /** Builds only if a source has changed. Other processes wait for the same build. */
  async function build() {
    if (existsSync(VITE)) {
      mkdirSync(DIST, { recursive: true });
      building ??= whileLocked(
        join(DIST, `.${name}.lock`),
        buildIfStale,
      ).finally(() => {
        building = null;
      });
      await building;
    }
  }

  async function sendIndex(_request, reply) {
    try {
      await build();
    } catch (error) {
      return reply
        .code(500)
        .type('text/plain; charset=utf-8')
        .send(error.message);
    }
    return reply.sendFile('index.html', outDir, {
      maxAge: 0,
      immutable: false,
    });
  }

  return {
    build,

    /** Only `npm start` builds ahead. Anything else builds when the page is first asked for. */
    start: env => env.npm_lifecycle_event === 'start' && build(),

    /** Every address under /<name>/ but the assets gives the page, built afresh if need be. */
    async routes(app) {
      await app.register(fastifyStatic, {
        root: join(outDir, 'assets'),
        prefix: `/${name}/assets/`,
        maxAge: '1y',
        immutable: true,
        suppressWarning: true,
      });
      const unlisted = { schema: { hide: true } };
      app.get(`/${name}`, unlisted, (_request, reply) =>
        reply.redirect(`/${name}/`),
      );
      app.get(`/${name}/*`, unlisted, sendIndex);
    },
  };
}
