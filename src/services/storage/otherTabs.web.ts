import type { TabListeners } from './otherTabs';
import { TOKEN_KEY } from './savedSignIn';

export function watchOtherTabs({ onQueueChange, onSignInChange }: TabListeners): () => void {
  function follow({ key }: StorageEvent): void {
    // The key is null when the whole store was cleared.
    if (key !== null && key !== TOKEN_KEY) return onQueueChange();
    onSignInChange();
    window.location.reload();
  }

  window.addEventListener('storage', follow);
  return () => window.removeEventListener('storage', follow);
}
