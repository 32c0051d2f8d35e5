import type { UnitSystem } from '#domain';

const US_TIME_ZONE =
  /^(US\/|Pacific\/Honolulu|America\/(New_York|Chicago|Denver|Los_Angeles|Phoenix|Anchorage|Detroit|Boise|Indiana|Kentucky|Louisville|North_Dakota))/;

/** By time zone, since phones all over the world are set to US English. */
export function usualUnitsIn(timeZone: string): UnitSystem {
  return US_TIME_ZONE.test(timeZone) ? 'imperial' : 'metric';
}
