import { randomUUID } from 'expo-crypto';

export function createIds() {
  return { createUuid: () => randomUUID() };
}
