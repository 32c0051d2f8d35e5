import type { Change, WithId } from '#domain';

// One object for each change, so that an untouched record keeps its identity between renders.
const records = new WeakMap<object, WithId<object>>();

/** The records of one type at one moment. It never changes, and builds what is read on demand. */
export class RecordTable<Data> {
  private list: WithId<Data>[] | undefined;

  constructor(private readonly changes: Map<string, Change>) {}

  get(id: string): WithId<Data> | undefined {
    const data = this.changes.get(id)?.data;
    if (!data) return undefined;
    if (!records.has(data)) records.set(data, { ...data, id });
    return records.get(data) as WithId<Data>;
  }

  /** Oldest edit first, which is the same order on every device. */
  all(): WithId<Data>[] {
    this.list ??= [...this.changes.values()]
      .sort((first, second) => (first.stamp < second.stamp ? -1 : 1))
      .flatMap((change) => this.get(change.id) ?? []);
    return this.list;
  }
}
