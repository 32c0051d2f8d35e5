/** What someone else saved while this coach had the form open, field by field. */
export interface RivalEdit<Form> {
  /** The fields where the saved item has moved on and the form doesn't agree with it. */
  changed: string[];
  /** Those of them that this coach changed too. */
  clashing: string[];
  /** Both sets of changes, with `winner`'s where they clash. */
  combine: (winner: 'mine' | 'theirs') => Form;
}

export function compareEdits<Form extends object>(
  origin: Form,
  mine: Form,
  theirs: Form,
): RivalEdit<Form> {
  type Field = keyof Form & string;
  const differs = (field: Field, first: Form, second: Form): boolean =>
    JSON.stringify(first[field]) !== JSON.stringify(second[field]);
  const changed = (Object.keys({ ...origin, ...theirs }) as Field[]).filter(
    (field) => differs(field, origin, theirs) && differs(field, mine, theirs),
  );
  const clashing = changed.filter((field) => differs(field, origin, mine));
  return {
    changed,
    clashing,
    combine(winner) {
      const taken = changed.filter((field) => winner === 'theirs' || !clashing.includes(field));
      return { ...mine, ...Object.fromEntries(taken.map((field) => [field, theirs[field]])) };
    },
  };
}
