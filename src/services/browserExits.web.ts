let held: { path: string; mayLeave: () => Promise<boolean> } | null = null;
/** The held screen's place in the history, while the browser is being brought back to it. */
let returningTo: string | null = null;

/** Makes the browser ask before the tab is closed or reloaded, until the result is called. */
export function warnBeforeUnload(): () => void {
  const warn = (event: Event): void => event.preventDefault();
  addEventListener('beforeunload', warn);
  return () => removeEventListener('beforeunload', warn);
}

/** Makes Back wait for `mayLeave` at the screen with this path, until the result is called. */
export function holdBackButton(path: string, mayLeave: () => Promise<boolean>): () => void {
  const hold = { path, mayLeave };
  held = hold;
  return () => {
    if (held === hold) held = null;
  };
}

function askBeforeGoingBack({ from, navigationType }: NavigationCurrentEntryChangeEvent): void {
  const to = navigation.currentEntry;
  if (navigationType !== 'traverse' || !to || to.index > from.index) return;
  if (!held || returningTo !== null || location.pathname === held.path) return;
  returningTo = from.key;
  void held.mayLeave().then((may) => {
    if (!may) return;
    held = null;
    navigation.traverseTo(to.key);
  });
}

function undoUnseenByRouter(event: PopStateEvent): void {
  if (returningTo === null) return;
  event.stopImmediatePropagation();
  if (navigation.currentEntry?.key === returningTo) returningTo = null;
  // A further press of Back cuts this step short, and comes here again.
  else navigation.traverseTo(returningTo).committed?.catch(() => undefined);
}

// The router answers Back by resetting its state, which skips its own guards. The step is undone
// rather than cancelled, since browsers let a page cancel only the first of two presses.
if ('navigation' in window) {
  navigation.addEventListener('currententrychange', askBeforeGoingBack);
  addEventListener('popstate', undoUnseenByRouter);
}
