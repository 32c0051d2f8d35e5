export interface Reminders {
  /** Resolves to whether reminders may ring. */
  requestPermission(): Promise<boolean>;
  /** Every day at `HH:MM` on the device's clock, in place of any earlier reminder. */
  schedule(time: string): Promise<void>;
  cancel(): Promise<void>;
}
