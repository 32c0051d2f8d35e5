import { useRef, useState } from 'react';
import { showToast } from '@/components/toast';
import { reportFailure } from '@/services/crash/crashReports';
import { failureMessage, isUnexpected } from './failureMessage';

/** Runs a save or a request, and tells the member if it fails. Resolves to whether it worked. */
export async function attempt(work: () => Promise<unknown>): Promise<boolean> {
  try {
    await work();
    return true;
  } catch (failure) {
    if (isUnexpected(failure)) reportFailure(failure);
    showToast(failureMessage(failure), { tone: 'danger' });
    return false;
  }
}

interface Action {
  busy: boolean;
  /** Like `attempt`, and ignores a second tap while the first is under way. */
  run: (work: () => Promise<unknown>) => Promise<boolean>;
}

export function useAction(): Action {
  const [busy, setBusy] = useState(false);
  const underWay = useRef(false);

  async function run(work: () => Promise<unknown>): Promise<boolean> {
    if (underWay.current) return false;
    underWay.current = true;
    setBusy(true);
    const worked = await attempt(work);
    underWay.current = false;
    setBusy(false);
    return worked;
  }

  return { busy, run };
}
