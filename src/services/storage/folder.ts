import type { KeyValueStore } from './keyValue';

/** Raise it, and migrate in `decode`, whenever the shape of anything stored changes. */
export const STORAGE_FORMAT = 1;

/** The device is full, or refuses to store. */
export class StorageFailed extends Error {}

/** Undefined for a damaged value, or one that a later release wrote. */
function decode<Value>(text: string | null): Value | undefined {
  try {
    const stored = JSON.parse(text ?? '') as { format: number; value: Value };
    return stored.format === STORAGE_FORMAT ? stored.value : undefined;
  } catch {
    return undefined;
  }
}

/** The values under one key prefix, each stored with its format version. */
export class Folder {
  constructor(
    private readonly store: KeyValueStore,
    private readonly prefix: string,
  ) {}

  within(name: string): Folder {
    return new Folder(this.store, `${this.prefix}${name}/`);
  }

  async read<Value>(name: string): Promise<Value | undefined> {
    return decode(await this.store.get(this.prefix + name));
  }

  /** In name order. An unreadable value is listed as undefined. */
  async readAll<Value>(): Promise<[name: string, value: Value | undefined][]> {
    const keys = await this.store.keys(this.prefix);
    const names = keys.map((key) => key.slice(this.prefix.length)).sort();
    return Promise.all(names.map(async (name) => [name, await this.read<Value>(name)]));
  }

  async write(name: string, value: unknown): Promise<void> {
    try {
      await this.store.set(this.prefix + name, JSON.stringify({ format: STORAGE_FORMAT, value }));
    } catch (cause) {
      throw new StorageFailed('The device could not store a value.', { cause });
    }
  }

  remove(...names: string[]): Promise<void> {
    return this.store.remove(names.map((name) => this.prefix + name));
  }

  async clear(): Promise<void> {
    await this.store.remove(await this.store.keys(this.prefix));
  }
}
