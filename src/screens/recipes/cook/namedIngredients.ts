import { foodNameKey } from '#domain';

function wordsOf(text: string): string[] {
  return foodNameKey(text.replace(/[^\p{L}]+/gu, ' ')).split(' ');
}

/** Words of a food's name that, on their own, don't point to it: "brown the mince" needs no rice. */
const DESCRIBING_WORDS = new Set(
  wordsOf(`and in of with water canned dried fresh frozen cooked chopped ground roasted smoked
    baking rolled split plain light low fat free extra firm pressed lean whole mixed sweet hot
    black brown dark green red white yellow baby spring sauce paste powder juice leaf seeds`),
);

/** How a step would name the food in full. */
function phraseOf(name: string): string {
  return ` ${wordsOf(name).slice(-2).join(' ')} `;
}

/**
 * The ingredients that a step names, since steps hold no amounts. One that shares a word with a
 * fuller match is left out: "black pepper" doesn't call for the red pepper, nor "almond milk" for
 * the almonds.
 */
export function namedIngredients<Item extends { name: string }>(
  step: string,
  ingredients: readonly Item[],
): Item[] {
  const said = ` ${wordsOf(step).join(' ')} `;
  const phrases = ingredients.map(({ name }) => phraseOf(name));
  const matches = ingredients.map((ingredient) => {
    const phrase = phraseOf(ingredient.name);
    const longer = phrases.filter((other) => other !== phrase && other.includes(phrase));
    const rest = longer.reduce((text, other) => text.replaceAll(other, ' '), said);
    const words = wordsOf(ingredient.name).filter((word) => rest.includes(` ${word} `));
    return { ingredient, words, isCertain: rest.includes(phrase) };
  });
  const isOutdone = (words: string[]): boolean =>
    matches.some(
      (other) =>
        (other.isCertain || other.words.length > words.length) &&
        words.every((word) => other.words.includes(word)),
    );
  return matches
    .filter(
      ({ words, isCertain }) =>
        isCertain || (words.some((word) => !DESCRIBING_WORDS.has(word)) && !isOutdone(words)),
    )
    .map(({ ingredient }) => ingredient);
}
