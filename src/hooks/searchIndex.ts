import Fuse from 'fuse.js';

const SHORTEST_CORRECTED_WORD = 4;
const TYPO_THRESHOLD = 0.34;

/** The name first, then any other words that should find the item. */
export type SearchTexts<Item> = (item: Item) => readonly string[];

interface Entry<Item> {
  item: Item;
  /** Plain words, each with a space before it, so that ` word` finds the start of one. */
  name: string;
  /** The name's words, and each joined to the next, so that "pushup" finds "Push-up". */
  nameWords: string;
  everything: string;
}

function wordsOf(text: string): string[] {
  const plain = text.normalize('NFD').replace(/[\u0300-\u036f'’]/g, '');
  return plain.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

function entryOf<Item>(item: Item, [name = '', ...others]: readonly string[]): Entry<Item> {
  const words = wordsOf(name);
  const joined = words.slice(1).map((word, index) => `${words[index]}${word}`);
  const nameWords = ` ${[...words, ...joined].join(' ')}`;
  const everything = [nameWords, ...others.flatMap(wordsOf)].join(' ');
  return { item, name: ` ${words.join(' ')}`, nameWords, everything };
}

function withNeighboursSwapped(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
  );
}

/** Lower is better: the whole name, then the name's words, then parts of them, then the rest. */
function rankOf({ name, nameWords }: Entry<unknown>, terms: string[][]): number {
  const eachTerm = (isIn: (word: string) => boolean): boolean =>
    terms.every((spellings) => spellings.some(isIn));
  if (name.replaceAll(' ', '') === terms.map(([word]) => word).join('')) return 0;
  if (eachTerm((word) => nameWords.includes(` ${word}`))) return 1;
  return eachTerm((word) => name.includes(word)) ? 2 : 3;
}

/**
 * Finds items that hold every word of a query. Only a word that matches nothing is corrected, and
 * against the list's vocabulary, which stays small however long the list grows.
 */
export function buildSearch<Item>(
  items: readonly Item[],
  textsOf: SearchTexts<Item>,
): (query: string) => readonly Item[] {
  const entries = items.map((item) => entryOf(item, textsOf(item)));
  const vocabulary = [...new Set(entries.flatMap(({ everything }) => everything.split(' ')))];
  const nearWords = new Fuse(vocabulary, { threshold: TYPO_THRESHOLD, includeScore: true });
  const holds = (entry: Entry<Item>, word: string): boolean =>
    entry.everything.includes(` ${word}`) || entry.name.includes(word);

  function spellingsOf(word: string): string[] {
    const isFound = (spelling: string): boolean => entries.some((entry) => holds(entry, spelling));
    if (word.length < SHORTEST_CORRECTED_WORD) return [word];
    const spellings = [word, word.replace(/s$/, '')].filter(isFound);
    if (spellings.length > 0) return spellings;
    // Fuse counts two swapped letters, the commonest slip, as two mistakes.
    const unswapped = withNeighboursSwapped(word).filter((spelling) =>
      vocabulary.some((known) => known.startsWith(spelling)),
    );
    if (unswapped.length > 0) return unswapped;
    const near = nearWords.search(word);
    return near.filter(({ score }) => score === near[0]?.score).map(({ item }) => item);
  }

  return (query) => {
    const terms = wordsOf(query).map(spellingsOf);
    if (terms.length === 0) return items;
    return entries
      .filter((entry) => terms.every((spellings) => spellings.some((word) => holds(entry, word))))
      .map((entry) => ({ entry, rank: rankOf(entry, terms) }))
      .sort(
        (one, other) => one.rank - other.rank || one.entry.name.length - other.entry.name.length,
      )
      .map(({ entry }) => entry.item);
  };
}
