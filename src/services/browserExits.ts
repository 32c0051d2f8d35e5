/** A phone has no tab to close or reload. */
export function warnBeforeUnload(): () => void {
  return () => undefined;
}

/** A phone's back button and swipe go through the navigator, which asks by itself. */
export function holdBackButton(_path: string, _mayLeave: () => Promise<boolean>): () => void {
  return () => undefined;
}
