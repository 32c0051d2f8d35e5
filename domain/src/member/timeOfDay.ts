const TYPED_TIME = /^(\d{1,2}?)(?:[:.,h ]?([0-5]\d))?\s*(?:([ap])\.?m?\.?)?$/i;

/** Reads 7:30, 7.30, 0730 or 7 pm as `HH:MM`; null when it isn't one clear time. */
export function parseTimeOfDay(text: string): string | null {
  const [, typedHour, minutes = '00', half] = TYPED_TIME.exec(text.trim()) ?? [];
  if (!typedHour) return null;
  let hour = Number(typedHour);
  if (half) {
    if (hour < 1 || hour > 12) return null;
    hour = (hour % 12) + (half.toLowerCase() === 'p' ? 12 : 0);
  }
  return hour < 24 ? `${String(hour).padStart(2, '0')}:${minutes}` : null;
}
