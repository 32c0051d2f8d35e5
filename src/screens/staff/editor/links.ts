import { router } from 'expo-router';
import type { ContentKind } from '#domain';

export function editorPath(kind: ContentKind, id: string, isNew: boolean): string {
  return `/staff/${kind}/${id}${isNew ? '?new=1' : ''}`;
}

export function openEditor(kind: ContentKind, id: string, isNew = false): void {
  router.push(editorPath(kind, id, isNew));
}
