import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SessionLog, WithId } from '#domain';
import { goBack } from '@/components/Screen';
import { showToast } from '@/components/toast';
import { attempt } from '@/hooks/useAction';
import { useContent } from '@/hooks/useContent';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useProfile } from '@/hooks/useProfile';
import { useRecord } from '@/hooks/useRecords';
import { deleteRecord, saveRecord } from '@/stores/records';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { LogEditor } from './LogEditor';
import { typedLog } from './logForm';

const HISTORY = '/history';

function SavedLog({ log }: { log: WithId<SessionLog> }): ReactElement {
  const { t } = useTranslation();
  const { units } = useProfile();
  const workout = useContent('workouts').byId.get(log.workoutId);
  const [opened] = useState(() => typedLog(log, units));
  const [typed, setTyped] = useState(opened);
  const release = useLeaveGuard(JSON.stringify(typed) !== JSON.stringify(opened));

  function leave(): void {
    release();
    goBack(HISTORY);
  }

  async function save(corrected: SessionLog): Promise<void> {
    await saveRecord('sessionLog', log.id, corrected);
    leave();
    showToast(t('common.saved'));
  }

  async function remove(): Promise<void> {
    if (!(await attempt(() => deleteRecord('sessionLog', log.id)))) return;
    leave();
    showToast(t('player.log.deleted'), {
      onUndo: () => void attempt(() => saveRecord('sessionLog', log.id, log)),
    });
  }

  return (
    <LogEditor
      words={{
        title: t('player.log.editTitle'),
        save: t('player.log.saveChanges'),
        remove: t('player.log.delete'),
      }}
      backTo={HISTORY}
      workoutTitle={workout?.title ?? t('player.log.unknownWorkout')}
      logId={log.id}
      log={log}
      templates={opened.sets.map(({ entry }) => entry)}
      typed={typed}
      onEdit={setTyped}
      onSave={save}
      onRemove={() => void remove()}
    />
  );
}

export function SavedLogScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const log = useRecord('sessionLog', id);
  // Once open it stays open, so that a deletion here or on another device can't take the form away.
  const [lastSeen, setLastSeen] = useState(log);
  if (log && log !== lastSeen) setLastSeen(log);
  return lastSeen?.id === id ? <SavedLog key={id} log={lastSeen} /> : <NotFoundScreen />;
}
