import type { ReactElement } from 'react';
import { type Exercise, type SetInView, suggestSets, swapFittedBlock } from '#domain';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useProfile, useToday } from '@/hooks/useProfile';
import { useExerciseLibrary, useTrainingHistory } from '@/hooks/useTraining';
import type { ActiveWorkout } from '@/stores/activeWorkout';
import { sendToPlayer } from '@/stores/workoutRunner';
import { SwapSheet } from '../train/SwapSheet';
import { FormTips } from './FormTips';
import { OptionsSheet } from './OptionsSheet';
import { TypeSetSheet } from './TypeSetSheet';

export type SheetKind = 'tips' | 'swap' | 'reps' | 'weight' | 'options';

interface Props {
  kind: SheetKind;
  active: ActiveWorkout;
  current: SetInView;
  onDiscard: () => void;
  onClose: () => void;
}

export function PlayerSheet({ kind, active, current, onDiscard, onClose }: Props): ReactElement {
  const { units } = useProfile();
  const library = useExerciseLibrary();
  const history = useTrainingHistory();
  const today = useToday();
  const { blocks, lighter } = active.player.workout;
  const exercise = library.byId.get(current.block.exerciseId);
  const name = exercise?.name ?? '';

  function swapFor(replacement: Exercise): void {
    const block = swapFittedBlock(current.block, replacement, library);
    const suggestion = suggestSets(block, { history, library, units, today, lighter });
    sendToPlayer({ type: 'swap', blockIndex: current.blockIndex, block, suggestion });
  }

  switch (kind) {
    case 'tips':
      return (
        <Sheet title={name} onClose={onClose}>
          {!!exercise?.cue && <Text tone="soft">{exercise.cue}</Text>}
          <FormTips tips={exercise?.formTips ?? []} />
        </Sheet>
      );
    case 'swap':
      return (
        <SwapSheet
          block={current.block}
          blocks={blocks}
          location={active.location}
          onSwap={swapFor}
          onClose={onClose}
        />
      );
    case 'reps':
    case 'weight':
      return <TypeSetSheet exercise={exercise} first={kind} current={current} onClose={onClose} />;
    case 'options':
      return <OptionsSheet name={name} onDiscard={onDiscard} onClose={onClose} />;
  }
}
