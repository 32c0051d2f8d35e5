const MAX_COUNTER = 99_999;

export function stampTime(stamp: string): number {
  return Number(stamp.slice(0, 15));
}

function formatStamp(time: number, counter: number, device: string): string {
  return `${String(time).padStart(15, '0')}-${String(counter).padStart(5, '0')}-${device}`;
}

/** A hybrid clock: the time if it has moved on, and always later than `latestSeen`. */
export function nextStamp(latestSeen: string | null, now: number, device: string): string {
  const time = Math.max(0, Math.floor(now));
  if (latestSeen === null || time > stampTime(latestSeen)) return formatStamp(time, 0, device);
  const counter = Number(latestSeen.slice(16, 21)) + 1;
  return counter > MAX_COUNTER
    ? formatStamp(stampTime(latestSeen) + 1, 0, device)
    : formatStamp(stampTime(latestSeen), counter, device);
}
