import { describe, expect, it } from 'vitest';
import { compareEdits } from './rivalEdit';

const origin = { title: 'Dal', summary: '', steps: ['Boil.'] };

describe('two edits of one form', () => {
  it('keeps both coaches’ changes, and lets the coach choose where they clash', () => {
    const mine = { ...origin, title: 'My dal', steps: ['Simmer.'] };
    const edit = compareEdits(origin, mine, { ...origin, title: 'Their dal', summary: 'Mild.' });
    expect(edit).toMatchObject({ changed: ['title', 'summary'], clashing: ['title'] });
    expect(edit.combine('mine')).toEqual({ ...mine, summary: 'Mild.' });
    expect(edit.combine('theirs')).toEqual({ ...mine, title: 'Their dal', summary: 'Mild.' });
  });

  it('finds nothing to settle when both made the same change', () => {
    const same = { ...origin, steps: ['Simmer.'] };
    expect(compareEdits(origin, same, structuredClone(same)).changed).toEqual([]);
  });
});
