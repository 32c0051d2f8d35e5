import type { Change } from '#domain';

type RecordRef = Pick<Change, 'type' | 'id'>;

/** A quick look at the shape, for what is read back from the device. */
export function isChange(stored: Partial<Change> | null): boolean {
  const { type, id, stamp, data } = stored ?? {};
  const isNamed = typeof type === 'string' && typeof id === 'string';
  return isNamed && typeof stamp === 'string' && typeof data === 'object';
}

/** The latest change of each record. Adding is safe in any order and any number of times. */
export class ChangeSet<Item extends Change = Change> {
  private readonly byType = new Map<string, Map<string, Item>>();

  get({ type, id }: RecordRef): Item | undefined {
    return this.byType.get(type)?.get(id);
  }

  isNews(change: Change): boolean {
    return change.stamp > (this.get(change)?.stamp ?? '');
  }

  add(change: Item): void {
    if (!this.isNews(change)) return;
    const records = this.byType.get(change.type) ?? new Map<string, Item>();
    this.byType.set(change.type, records.set(change.id, change));
  }

  get size(): number {
    return [...this.byType.values()].reduce((sum, records) => sum + records.size, 0);
  }

  ofType(type: string): Iterable<Item> {
    return this.byType.get(type)?.values() ?? [];
  }

  all(): Item[] {
    return [...this.byType.values()].flatMap((records) => [...records.values()]);
  }
}
