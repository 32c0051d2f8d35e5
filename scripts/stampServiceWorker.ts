import { readFileSync, writeFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { filesAt } from './files';

/** The router's own pictures are left out: the app draws none of them. */
const NEEDED_OFFLINE = /^\/(_expo\/.*\.(js|css)|assets\/.*\.woff2)$/;

/** Tells the exported service worker which files make up this release. */
export function stampServiceWorker(output: string, id: string): void {
  const files = filesAt(output)
    .map((file) => `/${relative(output, file).replaceAll(sep, '/')}`)
    .filter((path) => NEEDED_OFFLINE.test(path));
  const worker = join(output, 'sw.js');
  const heading = `self.release = ${JSON.stringify({ id, files })};\n`;
  writeFileSync(worker, heading + readFileSync(worker, 'utf8'));
}
