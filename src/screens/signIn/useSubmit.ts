import { useState } from 'react';
import { failureMessage } from '@/hooks/failureMessage';
import { useAction } from '@/hooks/useAction';

interface Submission {
  busy: boolean;
  error: string | undefined;
  submit: (work: () => Promise<void>) => void;
}

/** For a form of one field, which shows any failure beside that field. */
export function useSubmit(): Submission {
  const { busy, run } = useAction();
  const [error, setError] = useState<string>();

  function submit(work: () => Promise<void>): void {
    setError(undefined);
    void run(() => work().catch((failure: unknown) => setError(failureMessage(failure))));
  }

  return { busy, error, submit };
}
