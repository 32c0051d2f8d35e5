import { create } from 'zustand';
import { SOLE_RECORD_ID } from '#domain';
import { reportFailure } from '@/services/crash/crashReports';
import { deviceReminders } from '@/services/reminders/deviceReminders';
import { recordsOf, useRecordsStore } from './records';

/** `isBlocked`: the member wants a reminder, and this device won't allow it. */
export const useReminderStore = create(() => ({ isBlocked: false }));

// One change at a time, so that a slow permission prompt can't schedule after a sign-out.
let changing = Promise.resolve();

async function ringAt(time: string | null): Promise<void> {
  if (!deviceReminders) return;
  const mayRing = time !== null && (await deviceReminders.requestPermission());
  await (mayRing ? deviceReminders.schedule(time) : deviceReminders.cancel());
  useReminderStore.setState({ isBlocked: time !== null && !mayRing });
}

function setReminder(time: string | null): void {
  changing = changing.then(() => ringAt(time)).catch(reportFailure);
}

function wantedTime(): string | null {
  return recordsOf('profile').get(SOLE_RECORD_ID)?.reminderTime ?? null;
}

/** For after the member may have allowed notifications in the system's settings. */
export function retryReminder(): void {
  setReminder(wantedTime());
}

/** Keeps this device's reminder at the profile's time. The returned function cancels it. */
export function followReminderTime(): () => void {
  let time = wantedTime();
  setReminder(time);
  const stopFollowing = useRecordsStore.subscribe(() => {
    if (wantedTime() === time) return;
    time = wantedTime();
    setReminder(time);
  });
  return () => {
    stopFollowing();
    setReminder(null);
  };
}
