/**
 * Why a set is suggested as it is. Each comment gives the sense of the line to show.
 */
export type SuggestionReason =
  /** Pick a weight that you could lift two or three more times than asked. */
  | 'firstTimeLoaded'
  /** Stop each set two or three reps before you have to. */
  | 'firstTime'
  /** You mastered the easier version, so this is the next one up. */
  | 'harderVariation'
  /** The harder version fell short, so build back up with this one. */
  | 'easierVariation'
  /** Aim for a little more than last time. */
  | 'addReps'
  /** You reached the top of the range, so the weight goes up. */
  | 'addWeight'
  /** The next weight is a big jump, so reps rise first. */
  | 'repsBeforeWeight'
  /** You reached the top of the range: use a stronger band, or shorten this one. */
  | 'strongerBand'
  /** You reached the top of the range: take less help from the band or the machine. */
  | 'lessAssistance'
  /** This has become easy: slow it down, swap to a harder move or raise your level. */
  | 'outgrown'
  /** Last time fell short of the range, so try the same again. */
  | 'repeatAfterMiss'
  /** Last time felt very hard, so repeat it before adding more. */
  | 'repeatAfterHardEffort'
  /** Two misses in a row, so step back and build up again. */
  | 'lowerAfterMisses'
  /** No set came near the range, so step back without waiting for a second miss. */
  | 'tooHeavy'
  /** Short of the range with no weight to take off, so work up from what was done. */
  | 'buildUp'
  /** Two weeks or more away, so ease back in. */
  | 'lowerAfterBreak'
  /** A lighter week. */
  | 'lighterWeek'
  /** The rep range has changed, so the weight is worked out from your last sets. */
  | 'newRepRange'
  /** A timed set, a warm-up or a cool-down: do it as written. Needs no line. */
  | 'asWritten';

export interface SetTarget {
  /** 0 for a timed set. */
  reps: number;
  /** Null when there is no weight, or none is known yet. */
  weightKg: number | null;
}

/** One weight for every set, and the reps of each set; the last figure covers any further sets. */
export interface Advice {
  reason: SuggestionReason;
  weightKg: number | null;
  reps: number[];
}

export interface RepRange {
  bottom: number;
  top: number;
}
