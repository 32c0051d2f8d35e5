export interface TabListeners {
  /** Another tab has changed the unsent work. */
  onQueueChange: () => void;
  /** Another tab has signed out, or in as someone else. This one starts again straight after. */
  onSignInChange: () => void;
}

/** A phone runs one copy of the app. */
export function watchOtherTabs(_listeners: TabListeners): () => void {
  return () => undefined;
}
