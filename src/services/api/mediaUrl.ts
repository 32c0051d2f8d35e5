import { smallImageKey } from '#domain';
import { API_URL } from './client';

export function mediaUrl(key: string): string {
  return `${API_URL}/media/${key}`;
}

/** For posters and dishes, which need no token. Lists ask for the small size. */
export function pictureUrl(key: string | null, size: 'small' | 'full'): string | null {
  return key && mediaUrl(size === 'small' ? smallImageKey(key) : key);
}
