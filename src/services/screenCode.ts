/** A phone build carries all its screens, so there is nothing to fetch. */
export async function fetchScreens(_options: { staff: boolean }): Promise<void> {}

export function needsFetchedScreen(): boolean {
  return false;
}

export function wasScreenMissing(_failure: Error): boolean {
  return false;
}

export function restartApp(): void {}
