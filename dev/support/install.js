import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const ROOT = new URL('../../', import.meta.url);

function packagesIn(lockFile) {
  const url = new URL(lockFile, ROOT);
  return existsSync(url) ? JSON.parse(readFileSync(url)).packages : {};
}

/** Runs before anything is installed, so it imports only Node's own modules. */
export function installWhatIsMissing() {
  const installed = packagesIn('node_modules/.package-lock.json');
  const isMissing = ([path, { version, optional }]) =>
    path.includes('node_modules/') &&
    !optional &&
    installed[path]?.version !== version;
  if (Object.entries(packagesIn('package-lock.json')).some(isMissing)) {
    console.error('Installing packages…');
    execSync('npm ci --include=dev --ignore-scripts', {
      cwd: ROOT,
      stdio: ['ignore', 2, 2],
    });
  }
}
