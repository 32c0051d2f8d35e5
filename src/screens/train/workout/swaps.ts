import type { Exercise, ExerciseSwap, FittedBlock } from '#domain';
import { showToast } from '@/components/toast';
import { attempt } from '@/hooks/useAction';
import { t } from '@/i18n';
import { deleteRecord, recordsOf, saveRecord } from '@/stores/records';
import type { SwapScope } from '../SwapSheet';
import type { Session } from './useSession';

function othersThan(block: FittedBlock, { choices }: Session): ExerciseSwap[] {
  const { swapsForToday = [] } = choices;
  return swapsForToday.filter(({ fromExerciseId }) => fromExerciseId !== block.baseExerciseId);
}

export function isSwappedForToday(block: FittedBlock, session: Session): boolean {
  return othersThan(block, session).length !== (session.choices.swapsForToday?.length ?? 0);
}

/** A swap for good is saved by the sheet, and only needs today's swap out of its way. */
export function noteSwap(
  session: Session,
  block: FittedBlock,
  exercise: Exercise,
  scope: SwapScope,
): void {
  const swap = { fromExerciseId: block.baseExerciseId, toExerciseId: exercise.id };
  session.change({
    swapsForToday: [...othersThan(block, session), ...(scope === 'today' ? [swap] : [])],
  });
}

export async function undoSwap(session: Session, block: FittedBlock): Promise<void> {
  if (isSwappedForToday(block, session)) {
    return session.change({ swapsForToday: othersThan(block, session) });
  }
  const saved = recordsOf('exerciseSwap').get(block.baseExerciseId);
  if (!saved || !(await attempt(() => deleteRecord('exerciseSwap', saved.id)))) return;
  showToast(t('train.swap.undone'), {
    onUndo: () => void attempt(() => saveRecord('exerciseSwap', saved.id, saved)),
  });
}
