import Bell from 'lucide-react-native/icons/bell';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking } from 'react-native';
import { parseTimeOfDay, SOLE_RECORD_ID } from '#domain';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { attempt } from '@/hooks/useAction';
import { useProfile } from '@/hooks/useProfile';
import { deviceReminders } from '@/services/reminders/deviceReminders';
import { saveRecord } from '@/stores/records';
import { retryReminder, useReminderStore } from '@/stores/reminder';

const USUAL_TIME = '07:30';

function allowInSystemSettings(): Promise<void> {
  const returning = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    returning.remove();
    retryReminder();
  });
  return Linking.openSettings();
}

function ReminderSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const [typed, setTyped] = useState(profile.reminderTime ?? USUAL_TIME);
  const [isChecked, setIsChecked] = useState(false);
  const time = parseTimeOfDay(typed);

  async function store(reminderTime: string | null): Promise<void> {
    if (await attempt(() => saveRecord('profile', SOLE_RECORD_ID, { ...profile, reminderTime })))
      onClose();
  }

  function save(): void {
    setIsChecked(true);
    if (time) void store(time);
  }

  return (
    <Sheet title={t('settings.reminder.title')} onClose={onClose}>
      {!deviceReminders && <Banner tone="soft" message={t('settings.reminder.phonesOnly')} />}
      <TextField
        label={t('settings.reminder.time')}
        hint={t('settings.reminder.timeHint')}
        error={isChecked && !time ? t('validation.invalidTime') : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={12}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
      <Button label={t('common.save')} onPress={save} />
      {profile.reminderTime !== null && (
        <Button
          kind="secondary"
          label={t('settings.reminder.turnOff')}
          onPress={() => void store(null)}
        />
      )}
    </Sheet>
  );
}

export function ReminderRow(): ReactElement {
  const { t } = useTranslation();
  const { reminderTime: time } = useProfile();
  const isBlocked = useReminderStore((state) => state.isBlocked);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        glyph={Bell}
        title={t('settings.reminder.title')}
        detail={time ? t('settings.reminder.at', { time }) : t('settings.reminder.off')}
        onPress={() => setIsOpen(true)}
      />
      {time !== null && !deviceReminders && (
        <Banner tone="soft" message={t('settings.reminder.phonesOnly')} />
      )}
      {isBlocked && (
        <Banner
          message={t('settings.reminder.blocked')}
          action={{
            label: t('photos.openSettings'),
            onPress: () => void attempt(allowInSystemSettings),
          }}
        />
      )}
      {isOpen && <ReminderSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
