import { addDays } from 'date-fns/addDays';
import { toCalendarDate } from '../../src/domain/calendarDate';
import { syncNotifications } from '../../src/services/notifications';
import { deleteBatch, insertBatch, updateBatch } from '../../src/storage/batchRepository';
import {
  deletePantryItem,
  getPantryItem,
  insertPantryItem,
  updatePantryItem,
} from '../../src/storage/pantryItemRepository';
import {
  getActiveSession,
  insertSession,
  updateSession,
} from '../../src/storage/sessionRepository';
import { INITIAL_NOW_MS } from '../fakes/clock';
import { createServiceContext } from '../support/createServiceContext';
import { buildBatch, buildPantryItem } from '../support/records';
import { buildRunningSession, HOUR_MS, MINUTE_MS } from '../support/sessions';

const COOLING_BATCH = buildBatch({
  processEndedAt: INITIAL_NOW_MS - HOUR_MS,
  finishedAt: INITIAL_NOW_MS,
});

let serviceContext;
let notifier;

beforeEach(async () => {
  serviceContext = await createServiceContext();
  notifier = serviceContext.platform.notifier;
});

afterEach(() => jest.restoreAllMocks());

async function writeAndSync(writeRecord, ...args) {
  await serviceContext.database.write((connection) => writeRecord(connection, ...args));
  return syncNotifications(serviceContext);
}

const loadSession = () => serviceContext.database.read(getActiveSession);
const loadPantryItem = (id = 'pantry-item-1') =>
  serviceContext.database.read((connection) => getPantryItem(connection, id));
const getScheduled = () => notifier.getScheduledNotifications();
const muteWarnings = () => jest.spyOn(console, 'warn').mockImplementation();

describe('the timer', () => {
  test('is scheduled at its end time on the timer channel', async () => {
    await writeAndSync(insertSession, buildRunningSession('process'));

    expect(getScheduled()).toMatchObject([
      { fireAtMs: INITIAL_NOW_MS + 25 * MINUTE_MS, channel: 'timer', title: 'Time complete' },
    ]);
  });

  test('of the vent step says that processing has not started', async () => {
    await writeAndSync(insertSession, buildRunningSession('vent'));

    expect(getScheduled()[0].body).toMatch('Processing has not started');
  });

  test('stores its notification id on the session', async () => {
    await writeAndSync(insertSession, buildRunningSession('process'));

    expect((await loadSession()).notificationId).toBe(getScheduled()[0].id);
  });

  test.each([
    ['paused', { timerEndsAt: null, timerPausedRemainingSec: 60 }],
    ['abandoned', { state: 'abandoned' }],
  ])('is cancelled when the session is %s', async (_, changes) => {
    await writeAndSync(insertSession, buildRunningSession('process'));
    await writeAndSync(updateSession, 'session-1', changes);

    expect(getScheduled()).toEqual([]);
  });

  test('is neither scheduled nor a failure after its end time', async () => {
    serviceContext.platform.clock.advance(HOUR_MS);

    const result = await writeAndSync(insertSession, buildRunningSession('process'));

    expect(result).toEqual({ scheduledEntries: [], hasTimerFailed: false });
  });
});

describe('a seal check', () => {
  test('is announced 12 hours after the finish and 22 hours after the process', async () => {
    await writeAndSync(insertBatch, COOLING_BATCH);

    expect(getScheduled()).toMatchObject([
      { fireAtMs: INITIAL_NOW_MS + 12 * HOUR_MS, title: 'Green Beans' },
      { fireAtMs: INITIAL_NOW_MS + 21 * HOUR_MS, body: expect.stringMatching(/by Aug 15, 9:00/) },
    ]);
  });

  test('has no last reminder while a batch logged afterwards is cooling', async () => {
    const finishedAt = INITIAL_NOW_MS + 5 * HOUR_MS;
    await writeAndSync(insertBatch, {
      ...COOLING_BATCH,
      date: '2027-08-14',
      processEndedAt: null,
      finishedAt,
    });

    expect(getScheduled()).toMatchObject([{ fireAtMs: finishedAt + 12 * HOUR_MS }]);
  });

  test.each([
    ['checked', updateBatch],
    ['deleted', deleteBatch],
  ])('is cancelled when the batch is %s', async (_, writeRecord) => {
    await writeAndSync(insertBatch, COOLING_BATCH);
    await writeAndSync(writeRecord, COOLING_BATCH.id, { sealState: 'checked' });

    expect(getScheduled()).toEqual([]);
  });
});

describe('a pantry reminder', () => {
  beforeEach(() => writeAndSync(insertPantryItem, buildPantryItem({ bestBy: '2028-08-13' })));

  test('fires at 09:00, 30 days before the best-by date', () => {
    expect(getScheduled()).toMatchObject([
      { fireAtMs: new Date('2028-07-14T09:00').getTime(), title: 'Use soon: best by Aug 13, 2028' },
    ]);
  });

  test('is shared by the items of one date', async () => {
    await writeAndSync(insertPantryItem, buildPantryItem({ id: 'jam', name: "Mom's <b>jam</b>" }));

    expect(getScheduled()).toMatchObject([{ body: "Green Beans · Mom's <b>jam</b>" }]);
  });

  test('moves with the best-by date', async () => {
    await writeAndSync(updatePantryItem, 'pantry-item-1', { bestBy: '2028-01-31' });

    expect(getScheduled()).toMatchObject([{ fireAtMs: new Date('2028-01-01T09:00').getTime() }]);
  });

  test.each([
    ['it is switched off', updatePantryItem, { reminderOn: false }],
    ['the last jar is used', updatePantryItem, { jarsLeft: 0 }],
    ['its time is already past', updatePantryItem, { bestBy: '2027-09-13' }],
    ['the item is deleted', deletePantryItem, undefined],
  ])('is cancelled when %s', async (_, writeRecord, changes) => {
    await writeAndSync(writeRecord, 'pantry-item-1', changes);

    expect(getScheduled()).toEqual([]);
  });
});

describe('with 200 reminders on different dates', () => {
  const getBestBy = (index) => toCalendarDate(addDays(INITIAL_NOW_MS, 40 + index));

  beforeEach(async () => {
    await writeAndSync(async (connection) => {
      for (let index = 199; index >= 0; index -= 1) {
        const pantryItem = buildPantryItem({ id: `item-${index}`, bestBy: getBestBy(index) });
        await insertPantryItem(connection, pantryItem);
      }
    });
    await writeAndSync(insertSession, buildRunningSession('process'));
  });

  test('60 notifications are pending, and the timer is one of them', () => {
    expect(getScheduled()).toHaveLength(60);
    expect(getScheduled()[0].channel).toBe('timer');
  });

  test('only the soonest items store a notification id', async () => {
    expect((await loadPantryItem('item-58')).reminderNotificationId).toBe(getScheduled()[59].id);
    expect((await loadPantryItem('item-59')).reminderNotificationId).toBeNull();
  });

  test('the next reminder is scheduled once the timer has fired', async () => {
    serviceContext.platform.clock.advance(HOUR_MS);
    await syncNotifications(serviceContext);

    expect(getScheduled()[59].id).toBe(`reminder-${getBestBy(59)}`);
  });
});

describe('a repeated run', () => {
  beforeEach(async () => {
    await writeAndSync(insertPantryItem, buildPantryItem());
    await writeAndSync(insertSession, buildRunningSession('process'));
    jest.spyOn(notifier, 'scheduleNotification');
  });

  test('schedules nothing', async () => {
    await syncNotifications(serviceContext);

    expect(notifier.scheduleNotification).not.toHaveBeenCalled();
  });

  test('writes nothing', async () => {
    const writeListener = jest.fn();
    serviceContext.database.subscribeToWrites(writeListener);

    await syncNotifications(serviceContext, { shouldRescheduleAll: true });

    expect(writeListener).not.toHaveBeenCalled();
  });

  test('schedules everything with shouldRescheduleAll', async () => {
    await syncNotifications(serviceContext, { shouldRescheduleAll: true });

    expect(notifier.scheduleNotification).toHaveBeenCalledTimes(2);
  });
});

test('a pause while the timer is still being scheduled leaves no notification', async () => {
  const { scheduleNotification } = notifier;
  let runAfterPause;
  jest.spyOn(notifier, 'scheduleNotification').mockImplementationOnce(async (notification) => {
    runAfterPause = writeAndSync(updateSession, 'session-1', { timerEndsAt: null });
    await new Promise(setImmediate);
    await scheduleNotification(notification);
  });

  await writeAndSync(insertSession, buildRunningSession('process'));
  await runAfterPause;

  expect(getScheduled()).toEqual([]);
});

describe('a scheduling error', () => {
  let result;

  beforeEach(async () => {
    await writeAndSync(insertSession, buildRunningSession('process'));
    notifier.setShouldFailScheduling(true);
    const restartChanges = { timerEndsAt: INITIAL_NOW_MS + HOUR_MS };
    result = await writeAndSync(updateSession, 'session-1', restartChanges);
  });

  test('is reported for the timer', () => {
    expect(result.hasTimerFailed).toBe(true);
  });

  test('stores a null id', async () => {
    expect((await loadSession()).notificationId).toBeNull();
  });

  test('does not leave the alarm of the earlier end time', () => {
    expect(getScheduled()).toEqual([]);
  });

  test('is retried by the next run', async () => {
    notifier.setShouldFailScheduling(false);
    await syncNotifications(serviceContext);

    expect(getScheduled()).toMatchObject([{ fireAtMs: INITIAL_NOW_MS + HOUR_MS }]);
  });
});

test('the timer is scheduled even if the pending notifications cannot be listed', async () => {
  muteWarnings();
  jest.spyOn(notifier, 'getScheduledIds').mockRejectedValue(new Error('Injected failure'));

  await writeAndSync(insertSession, buildRunningSession('process'));

  expect(getScheduled()).toMatchObject([{ channel: 'timer' }]);
});

test('a run that cannot read the database reports the timer as failed', async () => {
  muteWarnings();
  jest.spyOn(serviceContext.database, 'read').mockRejectedValue(new Error('Injected failure'));

  expect(await syncNotifications(serviceContext)).toMatchObject({ hasTimerFailed: true });
});
