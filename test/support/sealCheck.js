import { insertBatch } from '../../src/storage/batchRepository';
import { INITIAL_NOW_MS } from '../fakes/clock';
import { buildBatch } from './records';
import { press, renderApp } from './renderApp';
import { HOUR_MS } from './sessions';

/** Seven pints whose process and session ended `elapsedHours` before the fake clock's start. */
export function buildPendingBatch(elapsedHours, overrides) {
  const endedAt = INITIAL_NOW_MS - elapsedHours * HOUR_MS;
  return buildBatch({ processEndedAt: endedAt, finishedAt: endedAt, ...overrides });
}

export function renderSealCheck(batch, options) {
  return renderApp({
    seed: ({ database }) => database.write((connection) => insertBatch(connection, batch)),
    route: ['SealCheck', { batchId: batch.id }],
    ...options,
  });
}

export async function markJarNotSealed(jarNumber) {
  await press(`Jar ${jarNumber}: Unmarked`);
  await press(`Jar ${jarNumber}: Sealed`);
}
