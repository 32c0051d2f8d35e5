/** What a week is held to. docs/meal-rules.md gives the basis of each. */
export const STANDARDS = {
  /** How far a day may be from the calorie target. */
  kcalTolerance: 0.05,
  /** The part of the protein target that a week must reach. */
  minProteinReached: 0.9,
  maxProteinShare: 0.35,
  minFatShare: 0.2,
  maxFatShare: 0.35,
  minFibreGPerKcal: 14 / 1000,
  maxSodiumMgPerKcal: 2300 / 2000,
  /** For all of a weekday's meals together. */
  maxWeekdayMinutes: 45,
  lastWeekday: 5,
  /** Besides staples. */
  maxListLines: 50,
} as const;
