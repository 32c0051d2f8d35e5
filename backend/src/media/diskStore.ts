import { randomUUID } from 'node:crypto';
import { access, constants, mkdir, open, readdir, readFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { reasonOf, SetupError } from '../config';
import type { MediaStore } from './store';

async function writeDurably(filePath: string, bytes: Buffer): Promise<void> {
  const file = await open(filePath, 'w');
  try {
    await file.writeFile(bytes);
    await file.sync();
  } finally {
    await file.close();
  }
}

// A rename only survives a power cut once its folder is synced. Windows has no such call.
export async function syncFolder(folderPath: string): Promise<void> {
  if (process.platform === 'win32') return;
  const folder = await open(folderPath, 'r');
  await folder.sync().finally(() => folder.close());
}

export function createDiskStore(folder: string): MediaStore {
  const partialFolder = path.join(folder, '.partial');
  const partialPrefix = (key: string): string => `${path.basename(key)}.`;
  return {
    async put(key, bytes) {
      const filePath = path.join(folder, key);
      const partialPath = path.join(partialFolder, partialPrefix(key) + randomUUID());
      await mkdir(partialFolder, { recursive: true, mode: 0o700 });
      await mkdir(path.dirname(filePath), { recursive: true });
      try {
        await writeDurably(partialPath, bytes);
        await rename(partialPath, filePath);
      } catch (error) {
        await rm(partialPath, { force: true });
        throw error;
      }
      await syncFolder(path.dirname(filePath));
    },
    open: async () => ({ folder }),
    read: (key) =>
      readFile(path.join(folder, key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
    async check() {
      try {
        await mkdir(folder, { recursive: true, mode: 0o700 });
        await access(folder, constants.W_OK);
      } catch (cause) {
        throw new SetupError(`Uploads can't be kept in DATA_DIR: ${reasonOf(cause)}`, { cause });
      }
    },
    async remove(key) {
      await rm(path.join(folder, key), { force: true });
      // A crash in mid-write leaves a partial copy.
      const partials = await readdir(partialFolder).catch(() => []);
      for (const name of partials.filter((partial) => partial.startsWith(partialPrefix(key)))) {
        await rm(path.join(partialFolder, name), { force: true });
      }
    },
  };
}
