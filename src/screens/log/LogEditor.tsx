import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DraftLog, LogEntry, SessionLog } from '#domain';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Intro } from '@/components/Intro';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { showDate } from '@/i18n/format';
import type { TypedLog } from '@/stores/activeWorkout';
import { showClock } from '../player/setWording';
import { EffortPicker } from './EffortPicker';
import { ExerciseSets } from './ExerciseSets';
import { readableEntries } from './logForm';
import { NewBests } from './NewBests';

interface Props {
  words: { title: string; save: string; remove: string };
  workoutTitle: string;
  logId: string;
  log: DraftLog;
  /** A set of each exercise that may be logged, in the order to show them. */
  templates: readonly LogEntry[];
  typed: TypedLog;
  onEdit: (edit: (typed: TypedLog) => TypedLog) => void;
  onSave: (log: SessionLog) => Promise<void>;
  onRemove: () => void;
  backTo: string;
}

function oneForEachExercise(entries: readonly LogEntry[]): LogEntry[] {
  return [...new Map(entries.map((entry) => [entry.exerciseId, entry])).values()];
}

export function LogEditor(props: Props): ReactElement {
  const { words, workoutTitle, log, templates, typed, onEdit, onSave, onRemove, backTo } = props;
  const { t } = useTranslation();
  const { busy, run } = useAction();
  const [isChecked, setIsChecked] = useState(false);
  const { rpe, sets, units } = typed;
  const entries = readableEntries(typed);
  const hasBadSet = entries.length < sets.length;
  const summary = [
    showDate(log.date, 'short'),
    showClock(log.durationSec),
    ...(templates.length > 0 ? [t('player.log.sets', { count: sets.length })] : []),
  ];

  function save(): void {
    setIsChecked(true);
    if (rpe !== null && !hasBadSet) void run(() => onSave({ ...log, entries, rpe }));
  }

  return (
    <Screen
      title={words.title}
      backTo={backTo}
      actions={<IconButton glyph={Trash} tone="soft" label={words.remove} onPress={onRemove} />}
      footer={
        <>
          {isChecked && (hasBadSet || rpe === null) && (
            <Text variant="small" tone="danger" centred aria-live="polite">
              {t(hasBadSet ? 'player.log.checkSets' : 'player.log.checkEffort')}
            </Text>
          )}
          <Button label={words.save} busy={busy} onPress={save} />
        </>
      }
    >
      <Intro title={workoutTitle} sentence={summary.join(' · ')} />
      <EffortPicker
        rpe={rpe}
        error={isChecked && rpe === null ? t('player.log.effortMissing') : undefined}
        onChange={(chosen) => onEdit((before) => ({ ...before, rpe: chosen }))}
      />
      <NewBests log={{ ...log, entries }} units={units} />
      {oneForEachExercise(templates).map((template) => (
        <ExerciseSets
          key={template.exerciseId}
          logId={props.logId}
          template={template}
          sets={sets}
          units={units}
          isChecked={isChecked}
          onEdit={(edit) => onEdit((before) => ({ ...before, sets: edit(before.sets) }))}
        />
      ))}
    </Screen>
  );
}
