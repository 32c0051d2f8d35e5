import { expect } from 'vitest';
import type { Change } from '#domain';
import type { TestClient } from './client';
import { pull, push, weighIn } from './samples';

const WRITERS = 8;

export async function storedIds(client: TestClient): Promise<string[]> {
  const ids: string[] = [];
  for (let page = { cursor: '', more: true }; page.more;) {
    const next = await pull(client, `cursor=${page.cursor}`);
    ids.push(...next.changes.map(({ id }) => id));
    page = next;
  }
  return ids.sort();
}

/** Writers that each push until a request fails, as phones would, and retry that change later. */
export class Writers {
  readonly acknowledged: string[] = [];
  private unanswered: Change[] = [];

  /** Calls `fault` once `count` more writes are acknowledged, with others still under way. */
  async writeUntil(client: TestClient, count: number, fault: () => unknown): Promise<number[]> {
    const target = this.acknowledged.length + count;
    const write = async (): Promise<number> => {
      for (;;) {
        const change = this.unanswered.pop() ?? weighIn();
        const reply = await client.post('/sync/push', { changes: [change] }).catch(() => null);
        if (reply?.status !== 200) {
          this.unanswered.push(change);
          return reply?.status ?? 0;
        }
        if (this.acknowledged.push(change.id) === target) await fault();
      }
    };
    return Promise.all(Array.from({ length: WRITERS }, write));
  }

  async expectEachStoredOnce(client: TestClient): Promise<void> {
    const retried = this.unanswered.splice(0);
    if (retried.length > 0) await push(client, ...retried);
    this.acknowledged.push(...retried.map(({ id }) => id));
    expect(await storedIds(client)).toEqual([...this.acknowledged].sort());
  }
}
