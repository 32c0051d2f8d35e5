import { type Href, router } from 'expo-router';

/** The Paywall, which goes on to `next` once the member has access. */
export function paywallBefore(next: string): Href {
  return { pathname: '/paywall', params: { next } };
}

export function openUnlessLocked(path: string, locked: boolean | undefined): void {
  router.push(locked ? paywallBefore(path) : path);
}

/** `next` can be typed into an address, so only a path within the app is followed. */
export function isAppPath(next: unknown): next is string {
  return typeof next === 'string' && /^\/[a-z]/.test(next);
}
