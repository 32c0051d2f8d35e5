import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** Not `crypto.randomUUID`, which browsers withhold from a plain-http address on a home network. */
export function newId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
