import { createSessionBatch, proposeLot } from '../../../src/domain/session/result';
import { INITIAL_NOW_MS } from '../../fakes/clock';
import { buildSessionAtStep, DAY_MS, HOUR_MS } from '../../support/sessions';

function createBatchAfter(elapsedMs) {
  const session = buildSessionAtStep('finish');
  return createSessionBatch({ id: 'b', session, name: 'Beans', nowMs: INITIAL_NOW_MS + elapsedMs });
}

test.each([
  [[], '270814-1'],
  [['270814-1'], '270814-2'],
  [['garden'], '270814-2'],
  [['270814-2'], '270814-3'],
])('after the lots %j proposes %s', (existingLots, expectedLot) => {
  expect(proposeLot('2027-08-14', existingLots)).toBe(expectedLot);
});

test('finishes a batch at the current time', () => {
  expect(createBatchAfter(HOUR_MS).finishedAt).toBe(INITIAL_NOW_MS + HOUR_MS);
});

test('caps finishedAt at two hours after the process', () => {
  expect(createBatchAfter(6 * DAY_MS).finishedAt).toBe(INITIAL_NOW_MS + 2 * HOUR_MS);
});

test('dates a batch by the end of its process', () => {
  expect(createBatchAfter(6 * DAY_MS).date).toBe('2027-08-14');
});
