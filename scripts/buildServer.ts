import { buildSync } from 'esbuild';

// One file holds the backend and `domain`, so the package runs with no TypeScript loader.
buildSync({
  entryPoints: ['scripts/command.ts'],
  outfile: 'build/command.mjs',
  banner: { js: '#!/usr/bin/env node' },
  bundle: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
  target: 'node20',
});
