import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const SHARED_SCRIPT = /<script src="([^"]*\/__common-[^"]*)" defer><\/script>/;

/**
 * Expo loads whatever two routes share with the page. The launch screens need none of it, so the
 * page keeps only its address, for `screenCode.web.ts`.
 */
export function deferSharedCode(output: string): void {
  const file = join(output, 'index.html');
  const page = readFileSync(file, 'utf8');
  const [tag, address] = SHARED_SCRIPT.exec(page) ?? [];
  if (!tag) throw new Error(`${file} has no "__common" script. Has Expo renamed it?`);
  const pointer = `<meta name="shared-code" content="${address}" />`;
  writeFileSync(file, page.replace(tag, '').replace('</head>', `${pointer}</head>`));
}
