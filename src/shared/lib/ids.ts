import { randomUUID } from 'expo-crypto';

/** Returns 62 random bits as hex. Full UUIDs would add a quarter to the size of the entries. */
export function createId(): string {
  return randomUUID().replaceAll('-', '').slice(-16);
}
