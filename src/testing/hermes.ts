const MISSING: [owner: object, ...names: string[]][] = [
  [Array, 'fromAsync'],
  [Array.prototype, 'toSorted'],
  [Object, 'groupBy'],
  [Map, 'groupBy'],
  [Intl, 'DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  [Intl, 'supportedValuesOf'],
  [Intl.NumberFormat.prototype, 'formatToParts'],
  [globalThis, 'crypto', 'Iterator'],
];

/** Node has these and React Native 0.86's engine does not, so code that uses one fails here too. */
export function removeWhatHermesLacks(): void {
  for (const [owner, ...names] of MISSING) {
    names.forEach((name) => Reflect.deleteProperty(owner, name));
  }
}
