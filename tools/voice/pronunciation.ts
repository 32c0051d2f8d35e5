/** Spellings that lead the voice to the right sounds. They are spoken, never shown. */
const RESPELLINGS = new Map(
  Object.entries({
    deadlift: 'dead lift',
    inchworm: 'inch worm',
    lead: 'leed',
    pallof: 'pal off',
    pendlay: 'pend lay',
    quadruped: 'quod roo ped',
  }),
);

export function respell(text: string): string {
  return text.replace(/[a-z']+/gi, (word) => RESPELLINGS.get(word.toLowerCase()) ?? word);
}
