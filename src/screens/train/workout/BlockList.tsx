import { type ReactElement, useState } from 'react';
import {
  BLOCK_KINDS,
  type FittedBlock,
  hasOutgrownSwap,
  type SuggestionReason,
  suggestWorkout,
} from '#domain';
import { useProfile, useToday } from '@/hooks/useProfile';
import { useExerciseLibrary, useTrainingHistory } from '@/hooks/useTraining';
import { showReason } from '../../player/setWording';
import { SwapSheet } from '../SwapSheet';
import { BlockRow } from './BlockRow';
import { isSwappedForToday, noteSwap, undoSwap } from './swaps';
import type { Session } from './useSession';
import { WorkoutPart } from './WorkoutPart';

/** Where one of these would repeat on half the rows, the screen says it once. */
const GENERAL_REASONS: readonly SuggestionReason[] = [
  'firstTimeLoaded',
  'firstTime',
  'lighterWeek',
];

export function BlockList({ session }: { session: Session }): ReactElement {
  const { fitted } = session;
  const { units } = useProfile();
  const library = useExerciseLibrary();
  const history = useTrainingHistory();
  const today = useToday();
  const [swapping, setSwapping] = useState<FittedBlock | null>(null);
  const suggestions = suggestWorkout(fitted, { history, library, units, today });
  const advised = suggestions.filter(({ reason }) => reason !== 'asWritten');
  const generalReason = GENERAL_REASONS.find(
    (general) =>
      advised.filter(({ reason }) => reason === general).length >= Math.max(1, advised.length / 2),
  );

  function rowFor(block: FittedBlock, inCircuit: boolean): ReactElement | undefined {
    const index = fitted.blocks.indexOf(block);
    const exercise = library.byId.get(block.exerciseId);
    return (
      exercise && (
        <BlockRow
          key={index}
          {...{ exercise, block, inCircuit, generalReason }}
          suggestion={suggestions[index]}
          swappedForToday={isSwappedForToday(block, session)}
          swapOutgrown={hasOutgrownSwap(block, suggestions[index]?.sets ?? [], library)}
          onSwap={() => setSwapping(block)}
          onUndoSwap={() => void undoSwap(session, block)}
        />
      )
    );
  }

  const parts = BLOCK_KINDS.map((kind) => ({
    kind,
    blocks: fitted.blocks.filter((block) => block.kind === kind),
  })).filter(({ blocks }) => blocks.length > 0);

  return (
    <>
      {parts.map(({ kind, blocks }) => (
        <WorkoutPart
          key={kind}
          kind={kind}
          blocks={blocks}
          startsFolded={kind !== 'main' && parts.length > 1}
          advice={kind === 'main' && generalReason ? showReason(generalReason) : null}
          renderBlock={rowFor}
        />
      ))}
      {swapping && (
        <SwapSheet
          block={swapping}
          blocks={fitted.blocks}
          location={session.location}
          onSwap={(exercise, scope) => noteSwap(session, swapping, exercise, scope)}
          onClose={() => setSwapping(null)}
        />
      )}
    </>
  );
}
