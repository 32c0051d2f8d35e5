import { useEffect, useState } from 'react';
import { mediaShelfOf } from '@/services/media/mediaShelf';
import type { MediaSource } from '@/services/media/mediaSource';
import { useAccount } from './useAccount';
import { useOnline } from './useOnline';

export interface MediaState {
  /** Null while it loads, after a failure, and when there is no key. */
  source: MediaSource | null;
  failed: boolean;
  retry: () => void;
}

interface Outcome {
  request: string;
  source: MediaSource | null;
}

/** Any media key as a source for `Picture` or a player, whether or not it needs the token. */
export function useMediaSource(key: string | null | undefined): MediaState {
  const userId = useAccount().user.id;
  const online = useOnline();
  const [tries, setTries] = useState(0);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [wasOnline, setWasOnline] = useState(online);
  const request = `${key} ${tries}`;
  const current = outcome?.request === request ? outcome : null;
  const failed = current?.source === null;

  if (online !== wasOnline) {
    setWasOnline(online);
    if (online && failed) setTries(tries + 1);
  }

  useEffect(() => {
    if (!key) return undefined;
    let isWanted = true;
    const opening = mediaShelfOf(userId)
      .open(key)
      .catch(() => null);
    void opening.then((media) => {
      if (isWanted) setOutcome({ request, source: media?.source ?? null });
    });
    return () => {
      isWanted = false;
      setOutcome(null);
      void opening.then((media) => media?.release());
    };
  }, [key, request, userId]);

  return { source: current?.source ?? null, failed, retry: () => setTries(tries + 1) };
}
