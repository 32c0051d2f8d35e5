import type { Queries } from './schema';

/** Runs `work` in a transaction and resolves once it is durable. `work` may run twice. */
export type Commit = <Result>(work: (transaction: Queries) => Promise<Result>) => Promise<Result>;

interface Waiting {
  /** Does the work, and returns what to call once it is committed. */
  run(transaction: Queries): Promise<() => void>;
  reject(error: unknown): void;
}

/** Lets writes that arrive together share one transaction, and so one wait for the disk. */
export function groupCommits(db: Queries): Commit {
  let waiting: Waiting[] = [];

  async function commit(group: readonly Waiting[]): Promise<void> {
    try {
      const acknowledgements = await db.transaction().execute(async (transaction) => {
        const done: (() => void)[] = [];
        for (const write of group) done.push(await write.run(transaction));
        return done;
      });
      for (const acknowledge of acknowledgements) acknowledge();
    } catch (error) {
      if (group.length === 1) return group[0]?.reject(error);
      // Everything was rolled back. One by one, only the write at fault fails.
      for (const write of group) await commit([write]);
    }
  }

  function flush(): void {
    const group = waiting;
    waiting = [];
    void commit(group);
  }

  return (work) =>
    new Promise((resolve, reject) => {
      if (waiting.length === 0) setImmediate(flush);
      const run: Waiting['run'] = async (transaction) => {
        const result = await work(transaction);
        return () => resolve(result);
      };
      waiting.push({ run, reject });
    });
}
