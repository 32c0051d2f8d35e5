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

/**
 * The zone for "Asia/Kolkata", "kolkata" or "New York", as this device names it. Text that is none
 * comes back as it was, for the schema to refuse.
 */
export function readTimeZone(text: string): string {
  const name = text.trim().replace(/\s+/g, '_');
  const timeZone = [name, ...REGIONS.map((region) => `${region}/${name}`)].find(isTimeZone);
  return timeZone ? new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone : text;
}
