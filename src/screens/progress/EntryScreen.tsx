import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type BodyMeasure, isBlankEntry, type ProgressEntry } from '#domain';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { goBack, Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/toast';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useProfile, useToday } from '@/hooks/useProfile';
import { useRecord } from '@/hooks/useRecords';
import { newId } from '@/services/ids';
import { usePhotoQueueStore } from '@/stores/photoQueue';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { DateField } from './DateField';
import { type PhotoChange, removeEntry, storeEntry } from './entryActions';
import { blankEntry, type EntryDraft, readEntryDraft, typedMeasure } from './entryDraft';
import { EntryPhoto } from './EntryPhoto';
import { scaleOf } from './measures';

const PROGRESS = '/progress';

interface Props {
  id: string;
  base: ProgressEntry;
  isNew?: boolean;
}

function EntryForm({ id, base, isNew }: Props): ReactElement {
  const { t } = useTranslation();
  const { units } = useProfile();
  const waitingPhoto = usePhotoQueueStore(({ waiting }) => waiting[id]);
  const [draft, setDraft] = useState<EntryDraft>({});
  const [photo, setPhoto] = useState<PhotoChange>();
  const [isChecked, setIsChecked] = useState(false);
  const { busy, run } = useAction();
  const release = useLeaveGuard(Object.keys(draft).length > 0 || photo !== undefined);

  const localPhoto = photo === undefined ? (waitingPhoto ?? null) : photo;
  const photoKey = photo === null ? null : base.photoKey;
  const { entry, errors } = readEntryDraft(draft, base, units);
  const isBlank = entry !== undefined && !localPhoto && isBlankEntry({ ...entry, photoKey });
  const shownErrors = isChecked ? errors : {};

  async function finishWith(work: () => Promise<void>): Promise<void> {
    if (!(await run(work))) return;
    release();
    goBack(PROGRESS);
  }

  function save(): void {
    setIsChecked(true);
    if (!entry || isBlank) return;
    void finishWith(async () => {
      await storeEntry(id, entry, photo);
      showToast(t('progress.entry.saved'));
    });
  }

  function measureField(measure: BodyMeasure): ReactElement {
    return (
      <TextField
        grow
        label={t(`progress.measure.${measure}`)}
        unit={t(`units.${scaleOf(measure).kind}.${units}`)}
        inputMode="decimal"
        maxLength={10}
        error={shownErrors[measure]}
        value={draft[measure] ?? typedMeasure(base, measure, units)}
        onChangeText={(text) => setDraft({ ...draft, [measure]: text })}
        onSubmitEditing={save}
      />
    );
  }

  return (
    <Screen
      title={t(isNew ? 'progress.entry.newTitle' : 'progress.entry.editTitle')}
      backTo={PROGRESS}
      actions={
        !isNew && (
          <IconButton
            glyph={Trash}
            label={t('progress.entry.delete')}
            onPress={() => void finishWith(() => removeEntry(id, base))}
          />
        )
      }
      footer={
        <>
          {isChecked && isBlank && <Banner tone="danger" message={t('progress.entry.blank')} />}
          <Button label={t('common.save')} busy={busy} onPress={save} />
        </>
      }
    >
      <DateField date={draft.date ?? base.date} onChange={(date) => setDraft({ ...draft, date })} />
      <Row gap={space.gap} style={styles.fields}>
        {measureField('weightKg')}
        {measureField('waistCm')}
      </Row>
      <Row gap={space.gap} style={styles.fields}>
        {measureField('hipsCm')}
        {measureField('chestCm')}
      </Row>
      <EntryPhoto localPhoto={localPhoto} photoKey={photoKey} onChange={setPhoto} />
      <TextField
        multiline
        label={t('progress.entry.note')}
        error={shownErrors.note}
        value={draft.note ?? base.note ?? ''}
        onChangeText={(note) => setDraft({ ...draft, note })}
      />
    </Screen>
  );
}

export function NewEntryScreen(): ReactElement {
  const [id] = useState(newId);
  return <EntryForm isNew id={id} base={blankEntry(useToday())} />;
}

export function EntryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const stored = useRecord('progressEntry', id);
  // The form outlives its record, so that deleting doesn't flash "Nothing here" on the way out.
  const [opened] = useState(stored);
  const base = stored ?? opened;
  return base ? <EntryForm key={id} id={id} base={base} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({ fields: { alignItems: 'flex-start' } });
