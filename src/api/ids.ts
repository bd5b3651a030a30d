import { randomUUID } from 'expo-crypto';

/** Returns the id of a record to create. Keep it across retries, so that none creates a copy. */
export function createId(): string {
  return randomUUID();
}
