const STACK_FRAME = /^\s+at /;

/** Keeps an error's kind and stack frames. Its message may quote what the member typed. */
export function withoutPersonalData(failure: unknown): Error {
  if (!(failure instanceof Error)) return new Error(`Thrown ${typeof failure}`);
  const { name, message, stack = '' } = failure;
  const lines = stack.replace(message, '').split('\n');
  const frames = lines.filter((line) => STACK_FRAME.test(line));
  return Object.assign(new Error(name), { name, stack: [name, ...frames].join('\n') });
}
