import { create } from 'zustand';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface ConfirmationState {
  open: { question: Question; answer: (confirmed: boolean) => void } | null;
}

export const useConfirmationStore = create<ConfirmationState>(() => ({ open: null }));

/** Asks in the app's own dialog, since `Alert.alert` shows nothing on the web. */
export function askToConfirm(question: Question): Promise<boolean> {
  useConfirmationStore.getState().open?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useConfirmationStore.setState({ open: null });
      resolve(confirmed);
    };
    useConfirmationStore.setState({ open: { question, answer } });
  });
}
