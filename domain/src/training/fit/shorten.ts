import { expectedSeconds } from '../player/timeline';
import { QUICK_WORKOUT_MIN, type BlockKind } from '../workout';
import { groupIntoCircuits, type FittedBlock } from './fittedWorkout';

const BUDGET_SEC = QUICK_WORKOUT_MIN * 60;
const KEPT_BLOCKS: Record<BlockKind, number> = { warmup: 4, main: Infinity, cooldown: 1 };
const KEPT_MAIN_BLOCKS = 3;
const HEAVY_BELOW_REPS = 8;

type Cut = (blocks: FittedBlock[]) => FittedBlock[] | null;

function trimAroundTheWork(blocks: readonly FittedBlock[]): FittedBlock[] {
  const seen: Record<BlockKind, number> = { warmup: 0, main: 0, cooldown: 0 };
  return blocks
    .filter((block) => ++seen[block.kind] <= KEPT_BLOCKS[block.kind])
    .map((block) => {
      if (block.kind !== 'main') return { ...block, sets: 1, restSec: 0 };
      const isHeavy = block.reps !== null && block.reps < HEAVY_BELOW_REPS;
      return { ...block, restSec: Math.min(block.restSec, isHeavy ? 120 : 60) };
    });
}

function dropRoundAbove(floor: number): Cut {
  return (blocks) => {
    const most = Math.max(...blocks.map((block) => block.sets));
    if (most <= floor) return null;
    const longest = groupIntoCircuits(blocks).findLast((group) =>
      group.some((block) => block.sets === most),
    );
    return blocks.map((block) =>
      longest?.includes(block) ? { ...block, sets: Math.min(block.sets, most - 1) } : block,
    );
  };
}

function dropLastMainBlockAbove(floor: number): Cut {
  return (blocks) => {
    const main = blocks.filter((block) => block.kind === 'main');
    return main.length > floor ? blocks.filter((block) => block !== main.at(-1)) : null;
  };
}

const trimLongEfforts: Cut = (blocks) => {
  const longest = Math.max(...blocks.map((block) => block.workSec ?? 0));
  if (longest <= 60) return null;
  return blocks.map((block) =>
    block.workSec === longest ? { ...block, workSec: longest - 30 } : block,
  );
};

// Coaches put what matters most first, so the cuts work from the end.
const CUTS_IN_ORDER: readonly Cut[] = [
  dropRoundAbove(2),
  dropLastMainBlockAbove(KEPT_MAIN_BLOCKS),
  dropRoundAbove(1),
  trimLongEfforts,
  dropLastMainBlockAbove(1),
];

export function exceedsQuickLength(blocks: readonly FittedBlock[]): boolean {
  return expectedSeconds(blocks) > BUDGET_SEC;
}

/** Cuts a workout to 20 minutes, keeping a warm-up, the first lifts and a stretch. */
export function shortenBlocks(blocks: readonly FittedBlock[]): FittedBlock[] {
  let shortened = trimAroundTheWork(blocks);
  for (const cut of CUTS_IN_ORDER) {
    while (exceedsQuickLength(shortened)) {
      const next = cut(shortened);
      if (!next) break;
      shortened = next;
    }
  }
  return shortened;
}
