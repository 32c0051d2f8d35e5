import { isTimeZone } from '#domain';

const REGIONS = [
  'Europe',
  'America',
  'Asia',
  'Africa',
  'Australia',
  'Pacific',
  'Atlantic',
  'Indian',
];

/** The zone for "Asia/Kolkata", "kolkata" or "New York", as this device names it. Empty for none. */
export function readTimeZone(text: string): string {
  const name = text.trim().replace(/\s+/g, '_');
  // Abbreviations are ambiguous: `Intl` takes BST for Bangladesh.
  const isWhole = /\/|^(utc|gmt)$/i.test(name);
  const timeZone = (isWhole ? [name] : REGIONS.map((region) => `${region}/${name}`)).find(
    isTimeZone,
  );
  return timeZone ? new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone : '';
}
