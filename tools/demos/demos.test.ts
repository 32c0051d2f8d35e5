import { describe, expect, it } from 'vitest';
import { problemsOf } from './checks/check';
import { loadLibrary, movementDigest } from './library';

describe('the demo library', async () => {
  const { entries, missing, faults } = await loadLibrary();

  it('has one motion for every exercise', () => {
    expect(faults).toEqual([]);
    expect(missing.map(({ id }) => id)).toEqual([]);
  });

  it('shows no two exercises the same way', () => {
    const owners = new Map<string, string[]>();
    for (const entry of entries) {
      const movement = movementDigest(entry.demo());
      owners.set(movement, [...(owners.get(movement) ?? []), entry.id]);
    }
    expect([...owners.values()].filter((ids) => ids.length > 1)).toEqual([]);
  });

  it('uses both figures about equally', () => {
    const female = entries.filter((entry) => entry.demo().figure === 'female');
    expect(Math.abs(female.length / entries.length - 0.5)).toBeLessThan(0.15);
  });

  it('passes the geometry, form and equipment checks', () => {
    const problems = entries.flatMap((entry) =>
      problemsOf(entry.demo()).map((problem) => `${entry.id}: ${problem}`),
    );
    expect(problems).toEqual([]);
  });
});
