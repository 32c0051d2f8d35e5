import type { Reminders } from './reminders';

export const deviceReminders: Reminders | null = null;
