import { useState } from 'react';

interface Answering<Answers> {
  answers: Answers;
  isChanged: boolean;
  onChange: (changed: Partial<Answers>) => void;
}

/** Holds only what the member changed, so that saving keeps an edit that synced in meanwhile. */
export function useAnswers<Answers extends object>(stored: Answers): Answering<Answers> {
  const [changes, setChanges] = useState<Partial<Answers>>({});
  const answers = { ...stored, ...changes };
  return {
    answers,
    isChanged: JSON.stringify(answers) !== JSON.stringify(stored),
    onChange: (changed) => setChanges({ ...changes, ...changed }),
  };
}
