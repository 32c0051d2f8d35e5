import Fuse from 'fuse.js';
import { shared } from './shared';

const SHORTEST_CORRECTED_WORD = 4;
const TYPO_THRESHOLD = 0.34;

/** The name first, then any other words that should find the item. */
export type SearchTexts<Item> = (item: Item) => readonly string[];

/** Among equally good matches, those that `comesFirst` accepts lead. */
export type Search<Item> = (query: string, comesFirst?: (item: Item) => boolean) => readonly Item[];

interface Entry<Item> {
  item: Item;
  /** Plain words, each with a space before it, so that ` word` finds the start of one. */
  name: string;
  /** The name's words, and each joined to the next, so that "pushup" finds "Push-up". */
  nameWords: string;
  everything: string;
  unspaced: string;
}

function wordsOf(text: string): string[] {
  const plain = text.normalize('NFD').replace(/[\u0300-\u036f'’]/g, '');
  return plain.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

function entryOf<Item>(
  item: Item,
  [name = '', ...others]: readonly string[],
  plainOf: (text: string) => string,
): Entry<Item> {
  const words = wordsOf(name);
  const joined = words.slice(1).map((word, index) => `${words[index]}${word}`);
  const nameWords = ['', ...words, ...joined].join(' ');
  const everything = [nameWords, ...others.map(plainOf)].join(' ');
  return { item, name: ['', ...words].join(' '), nameWords, everything, unspaced: words.join('') };
}

/** Shortest name first, which is the order among equal matches. */
function entriesOf<Item>(items: readonly Item[], textsOf: SearchTexts<Item>): Entry<Item>[] {
  // The same ingredients and muscles come up again and again.
  const plainTexts = new Map<string, string>();
  function plainOf(text: string): string {
    const plain = plainTexts.get(text) ?? wordsOf(text).join(' ');
    plainTexts.set(text, plain);
    return plain;
  }
  return items
    .map((item) => entryOf(item, textsOf(item), plainOf))
    .sort((one, other) => one.name.length - other.name.length);
}

/** A word of the query, ready to be looked for within a name and at the start of any word. */
interface Spelling {
  word: string;
  start: string;
}

function spellingOf(word: string): Spelling {
  return { word, start: ` ${word}` };
}

/** How well an entry matches. Lower is better. */
const RANK = { wholeName: 0, wordOfName: 1, partOfName: 2, elsewhere: 3, none: 4 };

function rankOfSpelling(entry: Entry<unknown>, { word, start }: Spelling): number {
  if (entry.nameWords.includes(start)) return RANK.wordOfName;
  if (entry.name.includes(word)) return RANK.partOfName;
  return entry.everything.includes(start) ? RANK.elsewhere : RANK.none;
}

function withNeighboursSwapped(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
  );
}

/** The rank of the query's worst word, each in its best spelling. Runs for every item at each key. */
function rankOf(entry: Entry<unknown>, terms: Spelling[][], unspaced: string): number {
  let worst = RANK.wordOfName;
  for (const spellings of terms) {
    let best = RANK.none;
    for (const spelling of spellings) best = Math.min(best, rankOfSpelling(entry, spelling));
    if (best === RANK.none) return best;
    worst = Math.max(worst, best);
  }
  return entry.unspaced === unspaced ? RANK.wholeName : worst;
}

export function leadingWith<Item>(
  items: readonly Item[],
  comesFirst: ((item: Item) => boolean) | undefined,
): readonly Item[] {
  if (!comesFirst) return items;
  const [leading, others]: [Item[], Item[]] = [[], []];
  for (const item of items) (comesFirst(item) ? leading : others).push(item);
  return leading.concat(others);
}

const vocabularyOf = shared((entries: readonly Entry<unknown>[]) => {
  const known = new Set<string>();
  for (const { everything } of entries) for (const word of everything.split(' ')) known.add(word);
  const words = [...known];
  return { words, near: new Fuse(words, { threshold: TYPO_THRESHOLD, includeScore: true }) };
});

/**
 * Finds items that hold every word of a query. Only a word that matches nothing is corrected, and
 * against the list's vocabulary, which stays small however long the list grows.
 */
export function buildSearch<Item>(
  items: readonly Item[],
  textsOf: SearchTexts<Item>,
): Search<Item> {
  const entries = entriesOf(items, textsOf);

  function spellingsOf(word: string): string[] {
    const isFound = (spelling: string): boolean =>
      entries.some((entry) => rankOfSpelling(entry, spellingOf(spelling)) < RANK.none);
    if (word.length < SHORTEST_CORRECTED_WORD) return [word];
    const spellings = [word, word.replace(/s$/, '')].filter(isFound);
    if (spellings.length > 0) return spellings;
    const vocabulary = vocabularyOf(entries);
    // Fuse counts two swapped letters, the commonest slip, as two mistakes.
    const unswapped = withNeighboursSwapped(word).filter((spelling) =>
      vocabulary.words.some((known) => known.startsWith(spelling)),
    );
    if (unswapped.length > 0) return unswapped;
    const near = vocabulary.near.search(word);
    return near.filter(({ score }) => score === near[0]?.score).map(({ item }) => item);
  }

  return (query, comesFirst) => {
    const terms = wordsOf(query).map((word) => spellingsOf(word).map(spellingOf));
    if (terms.length === 0) return leadingWith(items, comesFirst);
    const unspaced = terms.map(([first]) => first?.word).join('');
    const byRank: Item[][] = [[], [], [], []];
    for (const entry of entries) {
      const rank = rankOf(entry, terms, unspaced);
      if (rank < RANK.none) byRank[rank]?.push(entry.item);
    }
    // `flatMap` copies one item at a time, which shows in a list of thousands.
    return Array<Item>().concat(...byRank.map((matches) => leadingWith(matches, comesFirst)));
  };
}
