import { createHash, randomFillSync } from 'node:crypto';

export default {
  getRandomValues: randomFillSync,
  digestStringAsync: async (algorithm: string, text: string, { encoding }: { encoding: 'hex' }) =>
    createHash(algorithm).update(text).digest(encoding),
};
