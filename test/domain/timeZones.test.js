/** @jest-environment ./test/support/timeZoneEnvironment.js */
/* global setTimeZone */
import { getBestByDate, getBestByStatus, getReminderTimeMs } from '../../src/domain/bestBy';
import { toCalendarDate } from '../../src/domain/calendarDate';
import { getSealCheckTimes } from '../../src/domain/sealCheck';

describe.each([
  ['America/Los_Angeles', '-07:00'],
  ['Pacific/Auckland', '+12:00'],
])('in %s', (timeZone, utcOffset) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each(['00:30', '23:30'])('a batch finished at %s is best by its local date', (time) => {
    const batchDate = toCalendarDate(Date.parse(`2027-08-14T${time}${utcOffset}`));

    expect(getBestByDate(batchDate, 12)).toBe('2028-08-14');
  });

  test('a jar is not past its best-by date at 23:30 on that date', () => {
    expect(getBestByStatus('2027-08-14', Date.parse(`2027-08-14T23:30${utcOffset}`))).toBe('soon');
  });

  test('a batch logged afterwards counts from local midnight', () => {
    const { processEndedAt } = getSealCheckTimes({ date: '2027-08-14', processEndedAt: null });

    expect(processEndedAt).toBe(Date.parse(`2027-08-14T00:00${utcOffset}`));
  });
});

describe('across a daylight-saving change', () => {
  test.each([
    ['America/Los_Angeles', '2027-04-01', '2027-03-02T09:00-08:00'],
    ['America/Los_Angeles', '2027-04-13', '2027-03-14T09:00-07:00'],
    ['America/Los_Angeles', '2027-11-20', '2027-10-21T09:00-07:00'],
    ['Pacific/Auckland', '2027-10-10', '2027-09-10T09:00+12:00'],
  ])('the reminder in %s for %s is at %s', (timeZone, bestBy, expectedInstant) => {
    setTimeZone(timeZone);

    expect(getReminderTimeMs(bestBy)).toBe(Date.parse(expectedInstant));
  });

  test('the deadline for unsealed jars is 24 elapsed hours, not the same clock time', () => {
    setTimeZone('America/Los_Angeles');
    const processEndedAt = Date.parse('2027-11-06T18:00-07:00');

    const { deadlineAt } = getSealCheckTimes({ processEndedAt, finishedAt: processEndedAt });

    expect(deadlineAt).toBe(Date.parse('2027-11-07T17:00-08:00'));
  });
});
