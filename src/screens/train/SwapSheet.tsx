import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type Exercise,
  type FittedBlock,
  type Listed,
  swapCandidates,
  type TrainingLocation,
  variationOf,
} from '#domain';
import { Segments } from '@/components/Segments';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { attempt } from '@/hooks/useAction';
import { useProfile } from '@/hooks/useProfile';
import { useExerciseLibrary } from '@/hooks/useTraining';
import { saveRecords } from '@/stores/records';
import { ExerciseRow } from './ExerciseRow';

const SCOPES = ['today', 'always'] as const;
export type SwapScope = (typeof SCOPES)[number];

interface Props {
  block: FittedBlock;
  /** The whole workout, so that nothing in it is offered twice. */
  blocks: readonly FittedBlock[];
  /** Where the member trains today, if not in their usual place. */
  location?: TrainingLocation;
  /** A swap for good is already saved when this is called. The sheet then closes. */
  onSwap: (exercise: Exercise, scope: SwapScope) => void;
  onClose: () => void;
}

export function SwapSheet({ block, blocks, location, onSwap, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const library = useExerciseLibrary();
  const [scope, setScope] = useState<SwapScope>('today');
  const setup = { ...profile, location: location ?? profile.location };
  const candidates = swapCandidates(block, blocks, setup, library);
  const current = library.byId.get(block.exerciseId);
  const name = current?.name ?? '';

  function labelOf(exercise: Exercise): string {
    const variation = current && variationOf(exercise, current, library);
    const labels = [
      variation && t(`train.exercise.${variation}`),
      exercise.id === block.baseExerciseId && t('train.swap.original'),
    ];
    return labels.filter(Boolean).join(' · ');
  }

  async function choose(exercise: Listed<Exercise>): Promise<void> {
    onClose();
    if (exercise.locked) return router.push('/paywall');
    const swap = { fromExerciseId: block.baseExerciseId, toExerciseId: exercise.id };
    // With no swap on record, the coach's pick goes on climbing its ladder.
    const undoesSwap = block.change === 'swap' && exercise.id === block.baseExerciseId;
    const data = undoesSwap ? null : swap;
    const save = (): Promise<void> =>
      saveRecords([{ type: 'exerciseSwap', id: swap.fromExerciseId, data }]);
    if (scope === 'today' || (await attempt(save))) onSwap(exercise, scope);
  }

  return (
    <Sheet title={t('train.swap.title', { name })} onClose={onClose}>
      {candidates.length > 0 && (
        <Segments
          label={t('train.swap.scope')}
          options={SCOPES}
          labelOf={(option) => t(`train.swap.${option}`)}
          value={scope}
          onChange={setScope}
        />
      )}
      <Text variant="small" tone="soft">
        {t(candidates.length > 0 ? `train.swap.${scope}Hint` : 'train.swap.none')}
      </Text>
      {candidates.map((exercise) => (
        <ExerciseRow
          key={exercise.id}
          exercise={exercise}
          overline={labelOf(exercise)}
          trailing={null}
          onPress={() => void choose(exercise)}
        />
      ))}
    </Sheet>
  );
}
