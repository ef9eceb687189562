import { getRandomValues } from 'expo-crypto';
import { v7 } from 'uuid';

/**
 * Returns a time-ordered UUID. A round's rows then sit together in each index, so reading them
 * touches a few pages however long the history is. Hermes has no `crypto` global for `uuid` to use.
 */
export function createUuid(): string {
  return v7({ random: getRandomValues(new Uint8Array(16)) });
}
