import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// Vitest runs `.test.ts`; Jest runs `.test.tsx`, which needs React Native's presets.
export default defineConfig({
  resolve: { alias: { '@/': fileURLToPath(new URL('./src/', import.meta.url)) } },
  test: {
    include: ['{domain,backend,content,tools,src}/**/*.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
