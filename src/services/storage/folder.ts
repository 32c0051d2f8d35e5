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
    return decode(await this.textOf(name));
  }

  async names(): Promise<string[]> {
    const keys = await this.store.keys(this.prefix);
    return keys.map((key) => key.slice(this.prefix.length)).sort();
  }

  /** In name order. An unreadable value is listed as undefined. */
  async readAll<Value>(
    isWanted: (name: string) => boolean = () => true,
  ): Promise<[name: string, value: Value | undefined][]> {
    const texts = await Promise.all(
      (await this.names())
        .filter(isWanted)
        .map(async (name) => ({ name, text: await this.textOf(name) })),
    );
    // A value that another tab removed meanwhile is gone, not damaged.
    return texts.filter(({ text }) => text !== null).map(({ name, text }) => [name, decode(text)]);
  }

  async write(name: string, value: unknown): Promise<void> {
    try {
      await this.store.set(this.prefix + name, JSON.stringify({ format: STORAGE_FORMAT, value }));
    } catch (cause) {
      throw new StorageFailed('The device could not store a value.', { cause });
    }
  }

  async remove(...names: string[]): Promise<void> {
    try {
      await this.store.remove(names.map((name) => this.prefix + name));
    } catch (cause) {
      throw new StorageFailed('The device could not remove a value.', { cause });
    }
  }

  async clear(): Promise<void> {
    await this.remove(...(await this.names()));
  }

  /** One value that the device can't read counts as damaged, and doesn't take the rest with it. */
  private textOf(name: string): Promise<string | null> {
    return this.store.get(this.prefix + name).catch(() => '');
  }
}
