import {
  countSeals,
  getSealCheckTimes,
  getUnsealedJarAdvice,
  isSealCheckOpen,
  markRemainingSealed,
  toggleSeal,
} from '../../src/domain/sealCheck';

const HOUR_MS = 3_600_000;
const processEndedAt = new Date('2027-08-14T10:00').getTime();
const batch = { date: '2027-08-14', processEndedAt, finishedAt: processEndedAt + HOUR_MS };

describe('getUnsealedJarAdvice', () => {
  test.each([
    ['20 hours', 20 * HOUR_MS, 'refrigerateOrReprocess'],
    ['24 hours', 24 * HOUR_MS, 'refrigerateOrReprocess'],
    ['24 hours and 1 ms', 24 * HOUR_MS + 1, 'discard'],
    ['48 hours', 48 * HOUR_MS, 'discard'],
  ])('after %s (%i ms) returns %s', (_, elapsedMs, expectedAdvice) => {
    const nowMs = processEndedAt + elapsedMs;

    expect(getUnsealedJarAdvice({ processEndedAt, nowMs })).toBe(expectedAdvice);
  });

  test.each([null, undefined])('returns discard when processEndedAt is %s', (missingValue) => {
    const advice = getUnsealedJarAdvice({ processEndedAt: missingValue, nowMs: processEndedAt });

    expect(advice).toBe('discard');
  });
});

describe('seal check times', () => {
  test('the check opens 12 hours after finishedAt', () => {
    const opensAt = batch.finishedAt + 12 * HOUR_MS;

    expect(isSealCheckOpen(batch, opensAt - 1)).toBe(false);
    expect(isSealCheckOpen(batch, opensAt)).toBe(true);
  });

  test('the last reminder and the deadline count from processEndedAt', () => {
    expect(getSealCheckTimes(batch)).toMatchObject({
      lastReminderAt: processEndedAt + 22 * HOUR_MS,
      deadlineAt: processEndedAt + 24 * HOUR_MS,
    });
  });

  test('the deadline of a batch logged afterwards counts from the start of its date', () => {
    const { deadlineAt } = getSealCheckTimes({ ...batch, processEndedAt: null });
    expect(deadlineAt).toBe(new Date('2027-08-14T23:59:59.999').getTime());
  });

  test('a batch logged afterwards cools for 12 hours after finishedAt', () => {
    const finishedAt = new Date('2027-08-14T15:00').getTime();
    const { opensAt } = getSealCheckTimes({ ...batch, processEndedAt: null, finishedAt });
    expect(opensAt).toBe(new Date('2027-08-15T03:00').getTime());
  });
});

describe('marking jars', () => {
  test('the first tap marks a jar as sealed', () => {
    expect(toggleSeal([null, null], 1)).toEqual([null, true]);
  });

  test.each([true, false])('a later tap inverts %s', (sealed) => {
    expect(toggleSeal([sealed], 0)).toEqual([!sealed]);
  });

  test('markRemainingSealed keeps a jar that was marked as not sealed', () => {
    expect(markRemainingSealed([null, false, true])).toEqual([true, false, true]);
  });

  test('countSeals does not count an unmarked jar as not sealed', () => {
    expect(countSeals([true, true, true, false, null, null])).toEqual({
      sealedCount: 3,
      unsealedCount: 1,
      unmarkedCount: 2,
    });
  });
});
