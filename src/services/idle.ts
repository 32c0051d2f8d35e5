const PAUSE_MS = 200;

let queue = Promise.resolve();

function nextIdleMoment(): Promise<unknown> {
  return new Promise((resolve) =>
    // Safari has no idle callback.
    'requestIdleCallback' in globalThis
      ? requestIdleCallback(resolve)
      : setTimeout(resolve, PAUSE_MS),
  );
}

/** Prepares for a likely tap, one job in each idle moment. The returned function calls it off. */
export function whenIdle(work: () => void): () => void {
  let isWanted = true;
  const turn = queue.then(async () => void (isWanted && (await nextIdleMoment())));
  void turn.then(() => isWanted && work());
  queue = turn;
  return () => {
    isWanted = false;
  };
}
