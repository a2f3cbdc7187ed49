import {
  getBestByDate,
  getBestByStatus,
  getLatestDueDate,
  getReminderTimeMs,
} from '../../src/domain/bestBy';

const toLocalMs = (dateTime) => new Date(dateTime).getTime();

describe('getBestByDate', () => {
  test.each([
    ['2027-08-14', 12, '2028-08-14'],
    ['2027-01-31', 1, '2027-02-28'],
    ['2028-01-31', 1, '2028-02-29'],
    ['2028-02-29', 12, '2029-02-28'],
  ])('%s plus %i months is %s', (batchDate, shelfLifeMonths, expectedDate) => {
    expect(getBestByDate(batchDate, shelfLifeMonths)).toBe(expectedDate);
  });
});

test('the reminder is at 09:00 local time, 30 days before the best-by date', () => {
  expect(getReminderTimeMs('2028-08-14')).toBe(toLocalMs('2028-07-15T09:00'));
});

describe('getBestByStatus late on 2027-08-14', () => {
  test.each([
    ['2027-08-13', 'past'],
    ['2027-08-14', 'soon'],
    ['2027-09-13', 'soon'],
    ['2027-09-14', 'fresh'],
  ])('%s is %s', (bestBy, expectedStatus) => {
    expect(getBestByStatus(bestBy, toLocalMs('2027-08-14T23:59'))).toBe(expectedStatus);
  });
});

describe('getLatestDueDate', () => {
  test("excludes today's reminder before 09:00", () => {
    expect(getLatestDueDate(toLocalMs('2027-08-14T08:59'))).toBe('2027-09-12');
  });

  test("includes today's reminder from 09:00", () => {
    expect(getLatestDueDate(toLocalMs('2027-08-14T09:00'))).toBe('2027-09-13');
  });
});
