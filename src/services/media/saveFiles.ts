import { ApiError } from '../api/apiError';
import type { MediaShelf } from './mediaSource';

const FILES_AT_ONCE = 4;

/**
 * Saves the files that the shelf lacks, and reports each one's size once it is held. It rejects
 * unless all of them are. One that the server refuses doesn't hold up the rest.
 */
export async function saveFiles(
  shelf: Pick<MediaShelf, 'sizeOf' | 'save'>,
  keys: readonly string[],
  signal: AbortSignal,
  onHeld: (bytes: number) => void,
): Promise<void> {
  const waiting = [...keys];
  const failures: unknown[] = [];

  async function saveInTurn(): Promise<void> {
    for (let key = waiting.shift(); key && !signal.aborted; key = waiting.shift()) {
      try {
        onHeld((await shelf.sizeOf(key)) ?? (await shelf.save(key, signal)));
      } catch (failure) {
        failures.push(failure);
        if (!(failure instanceof ApiError && failure.isRefusal)) return;
      }
    }
  }

  await Promise.all(Array.from({ length: FILES_AT_ONCE }, saveInTurn));
  if (signal.aborted) throw new Error('The download was cancelled.');
  if (failures.length > 0) throw failures.at(-1);
}
