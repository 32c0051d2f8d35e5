import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  draftLogOf,
  type LogEntry,
  type PlayerState,
  type SessionLog,
  workoutDoneEvent,
} from '#domain';
import { showToast } from '@/components/toast';
import { useProfile } from '@/hooks/useProfile';
import { usePlanProgress } from '@/hooks/useTraining';
import { newId } from '@/services/ids';
import {
  type ActiveWorkout,
  setActiveWorkout,
  type TypedLog,
  useActiveWorkoutStore,
} from '@/stores/activeWorkout';
import { type RecordEdit, saveRecords } from '@/stores/records';
import { discardWorkout } from '../player/discardWorkout';
import { NoWorkoutScreen } from '../player/NoWorkoutScreen';
import { LogEditor } from './LogEditor';
import { typedLog } from './logForm';

/** A set of each main exercise, after those done of any that was swapped out. */
function templatesOf({ workout, suggestions }: PlayerState, done: LogEntry[]): LogEntry[] {
  const planned = workout.blocks.flatMap(({ kind, exerciseId, ...dose }, index): LogEntry[] => {
    const target = suggestions[index]?.sets[0];
    if (kind !== 'main' || !target) return [];
    const asked =
      dose.reps === null
        ? { workSec: dose.workSec ?? 0 }
        : { targetReps: dose.reps, targetRepsMax: dose.repsMax ?? dose.reps };
    return [{ exerciseId, set: 1, ...target, ...asked }];
  });
  return [...done, ...planned];
}

function LogSession({ active }: { active: ActiveWorkout }): ReactElement {
  const { t } = useTranslation();
  const { timeZone, units } = useProfile();
  const progress = usePlanProgress();
  const draft = draftLogOf(active.player, timeZone);
  const prefilled = typedLog(draft, units);

  // Kept with the workout, so that leaving the screen or a kill loses nothing.
  function edit(change: (typed: TypedLog) => TypedLog): void {
    const latest = useActiveWorkoutStore.getState().active;
    if (latest?.logId !== active.logId) return;
    setActiveWorkout({ ...latest, typed: change(latest.typed ?? prefilled) });
  }

  async function save(log: SessionLog): Promise<void> {
    const event = workoutDoneEvent(progress, log);
    const edits: RecordEdit[] = [{ type: 'sessionLog', id: active.logId, data: log }];
    if (event) edits.push({ type: 'planEvent', id: newId(), data: event });
    await saveRecords(edits);
    router.dismissTo('/');
    setActiveWorkout(null);
    showToast(t('player.log.saved'));
  }

  return (
    <LogEditor
      words={{
        title: t('player.log.title'),
        save: t('player.log.save'),
        remove: t('player.discard'),
      }}
      backTo="/"
      workoutTitle={active.player.workout.title}
      logId={active.logId}
      log={draft}
      templates={templatesOf(active.player, draft.entries)}
      typed={active.typed ?? prefilled}
      onEdit={edit}
      onSave={save}
      onRemove={() => void discardWorkout()}
    />
  );
}

export function LogSessionScreen(): ReactElement {
  const active = useActiveWorkoutStore((state) => state.active);
  if (!active) return <NoWorkoutScreen />;
  return active.player.finishedAt === null ? (
    <Redirect href="/player" />
  ) : (
    <LogSession active={active} />
  );
}
