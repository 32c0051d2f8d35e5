import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { buildSync } from 'esbuild';
import { runExpo } from './expo';
import { filesAt } from './files';
import { stampServiceWorker } from './stampServiceWorker';

const OUTPUT = 'dist';
const STAMP_FILE = `${OUTPUT}/.built-from`;
const INPUTS = [
  ...['app', 'src', 'domain', 'assets', 'public', 'scripts'],
  ...['index.ts', 'app.config.ts', 'babel.config.js', 'metro.config.js', 'package-lock.json'],
];
const TEST_CODE = /\.test\.tsx?$|[\\/]testing[\\/]/;

function hashOfInputs(): string {
  const hash = createHash('sha256');
  for (const file of INPUTS.flatMap(filesAt)) {
    if (!TEST_CODE.test(file)) hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Metro keeps every export, which for Zod means its messages in every language. esbuild doesn't. */
function bundleDomain(): void {
  buildSync({
    entryPoints: ['domain/src/index.ts'],
    outfile: 'build/domain.mjs',
    bundle: true,
    format: 'esm',
  });
}

/** Compressed once here, so that the server only has to send the bytes. */
function precompress(): void {
  const quality = Number(process.env.BROTLI_QUALITY ?? constants.BROTLI_MAX_QUALITY);
  const params = { [constants.BROTLI_PARAM_QUALITY]: quality };
  for (const file of filesAt(OUTPUT).filter((name) => /\.(js|css|html|ico)$/.test(name))) {
    const bytes = readFileSync(file);
    writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params }));
    writeFileSync(`${file}.gz`, gzipSync(bytes));
  }
}

const stamp = hashOfInputs();
if (!existsSync(STAMP_FILE) || readFileSync(STAMP_FILE, 'utf8') !== stamp) {
  console.log('Building the web app…');
  bundleDomain();
  runExpo(['export', '--platform', 'web', '--output-dir', OUTPUT]);
  stampServiceWorker(OUTPUT, stamp);
  precompress();
  writeFileSync(STAMP_FILE, stamp);
}
