import { useState } from 'react';
import type * as z from 'zod';
import type { MediaKind } from '#domain';
import { fieldErrors } from '@/i18n/validation';
import { uploadPhoto } from '@/services/api/uploads';
import { newId } from '@/services/ids';
import type { LocalPhoto } from '@/services/photos/pickPhoto';
import { failureMessage } from './failureMessage';
import { useAction } from './useAction';
import { useLeaveGuard } from './useLeaveGuard';

interface Message {
  id: string;
  body: string;
  photoKey: string | null;
}

interface Options {
  /** Judges the text before anything is uploaded. */
  check: (body: string, hasPhoto: boolean) => z.ZodError | undefined;
  emptyMessage: string;
  photoKind?: MediaKind;
  deliver: (message: Message) => Promise<void>;
  onSent?: () => void;
}

export interface MessageDraft {
  body: string;
  photo: LocalPhoto | null;
  error: string | undefined;
  busy: boolean;
  setBody: (body: string) => void;
  setPhoto: (photo: LocalPhoto | null) => void;
  send: () => void;
}

/** The id changes with the content, so that a retry is sent once and an edit is not dropped. */
function draftOf(
  body: string,
  photo: LocalPhoto | null,
): Pick<MessageDraft, 'body' | 'photo'> & { id: string } {
  return { id: newId(), body, photo };
}

/** A post, comment or support message being written. It is kept until it has been sent. */
export function useMessageDraft(options: Options): MessageDraft {
  const [draft, setDraft] = useState(() => draftOf('', null));
  const [error, setError] = useState<string>();
  const { busy, run } = useAction();
  const { id, body, photo } = draft;
  const allowLeaving = useLeaveGuard(body.trim() !== '' || photo !== null);

  async function uploadAndDeliver(): Promise<void> {
    const photoKey =
      photo && options.photoKind ? await uploadPhoto(options.photoKind, photo) : null;
    await options.deliver({ id, body, photoKey });
    // Anything typed while it was on its way stays.
    setDraft((latest) => (latest.id === id ? draftOf('', null) : latest));
    if (!options.onSent) return;
    allowLeaving();
    options.onSent();
  }

  function send(): void {
    const problem = options.check(body, photo !== null);
    const message = body.trim() === '' ? options.emptyMessage : fieldErrors(problem).body;
    setError(problem && message);
    if (problem) return;
    void run(() =>
      uploadAndDeliver().catch((failure: unknown) => setError(failureMessage(failure))),
    );
  }

  return {
    ...{ body, photo, error, busy, send },
    setBody: (text) => {
      setError(undefined);
      setDraft(draftOf(text, photo));
    },
    setPhoto: (picked) => setDraft((latest) => draftOf(latest.body, picked)),
  };
}
