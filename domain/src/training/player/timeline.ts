import { sumOf } from '../../numbers';
import { groupIntoCircuits, type FittedBlock } from '../fit/fittedWorkout';

const LEAD_IN_SEC = 10;
const CHANGEOVER_SEC = 10;
const SWITCH_SIDES_SEC = 5;
const SEC_PER_REP = 3;
const SET_UP_SEC = 10;

export type TimelineBlock = Pick<
  FittedBlock,
  'kind' | 'sets' | 'reps' | 'repsMax' | 'workSec' | 'restSec' | 'circuit' | 'perSide'
>;

export interface TimelineStep {
  /** `ready` is the lead-in, or the time to get into position where no rest is written. */
  kind: 'ready' | 'work' | 'switchSides' | 'rest';
  /** The set being worked or, in any other step, the set that comes next. */
  blockIndex: number;
  set: number;
  /** Only a timed set is split by side. A counted one covers both sides and takes one tap. */
  side: 'left' | 'right' | null;
  /** Null for a counted set, which waits for the member. */
  durationSec: number | null;
  expectedSec: number;
}

interface Turn {
  block: TimelineBlock;
  blockIndex: number;
  set: number;
}

function turnsOf(blocks: readonly TimelineBlock[]): Turn[] {
  const numbered = blocks.map((block, blockIndex) => ({ ...block, blockIndex }));
  return groupIntoCircuits(numbered).flatMap((group) => {
    const rounds = Math.max(...group.map((block) => block.sets));
    return Array.from({ length: rounds }, (_, round) =>
      group
        .filter((block) => block.sets > round)
        .map((block) => ({ block, blockIndex: block.blockIndex, set: round + 1 })),
    ).flat();
  });
}

function timedStep(
  kind: TimelineStep['kind'],
  { blockIndex, set }: Turn,
  seconds: number,
  side: TimelineStep['side'] = null,
): TimelineStep {
  return { kind, blockIndex, set, side, durationSec: seconds, expectedSec: seconds };
}

function stepsBefore(turn: Turn, previous: Turn | undefined): TimelineStep[] {
  if (!previous) return [timedStep('ready', turn, LEAD_IN_SEC)];
  if (previous.block.restSec > 0) return [timedStep('rest', turn, previous.block.restSec)];
  return turn.block.workSec === null ? [] : [timedStep('ready', turn, CHANGEOVER_SEC)];
}

function workSteps(turn: Turn): TimelineStep[] {
  const { workSec, reps, repsMax, perSide } = turn.block;
  if (workSec === null) {
    const usualReps = ((reps ?? 0) + (repsMax ?? reps ?? 0)) / 2;
    const expectedSec = SET_UP_SEC + usualReps * SEC_PER_REP * (perSide ? 2 : 1);
    return [{ ...timedStep('work', turn, expectedSec), durationSec: null }];
  }
  if (!perSide) return [timedStep('work', turn, workSec)];
  return [
    timedStep('work', turn, workSec, 'left'),
    timedStep('switchSides', turn, SWITCH_SIDES_SEC, 'right'),
    timedStep('work', turn, workSec, 'right'),
  ];
}

/** Every step of a workout in order. It starts with a lead-in and ends on work, never on a rest. */
export function buildTimeline(blocks: readonly TimelineBlock[]): TimelineStep[] {
  return turnsOf(blocks).flatMap((turn, index, turns) => [
    ...stepsBefore(turn, turns[index - 1]),
    ...workSteps(turn),
  ]);
}

export function expectedSeconds(blocks: readonly TimelineBlock[]): number {
  return sumOf(buildTimeline(blocks), (step) => step.expectedSec);
}

export function expectedMinutes(blocks: readonly TimelineBlock[]): number {
  return blocks.length === 0 ? 0 : Math.max(1, Math.round(expectedSeconds(blocks) / 60));
}
