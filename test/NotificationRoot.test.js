import { screen } from '@testing-library/react-native';
import { navigationRef } from '../src/navigation/navigationRef';
import { insertBatch } from '../src/storage/batchRepository';
import { insertPantryItem } from '../src/storage/pantryItemRepository';
import { insertSession } from '../src/storage/sessionRepository';
import { createFakePlatform } from './fakes/platform';
import { buildPantryItem } from './support/records';
import {
  getRouteName,
  mountApp,
  navigateTo,
  press,
  renderApp,
  runAndFlush,
} from './support/renderApp';
import { buildPendingBatch } from './support/sealCheck';
import { buildRunningSession, HOUR_MS } from './support/sessions';

const ALARM_WARNING = 'Keep the app open to hear the alarm';

let platform;
let notifier;

beforeEach(() => {
  platform = createFakePlatform();
  notifier = platform.notifier;
});

const renderWithRecord = (insertRecord, record) =>
  renderApp({
    platform,
    seed: ({ database }) => database.write((connection) => insertRecord(connection, record)),
  });
const renderWithTimer = () => renderWithRecord(insertSession, buildRunningSession('process'));
const emitForeground = () => runAndFlush(platform.appState.emitForeground);
const tapFirstNotification = () =>
  runAndFlush(() => notifier.tapNotification(notifier.getScheduledNotifications()[0]));

describe('a tap', () => {
  test('on the timer opens the session', async () => {
    await renderWithTimer();
    await tapFirstNotification();

    expect(getRouteName()).toBe('Session');
  });

  test('on the timer returns to a session screen that is already open', async () => {
    await renderWithTimer();
    await navigateTo('Session');
    await navigateTo('Troubleshooting');
    await tapFirstNotification();

    expect(navigationRef.getRootState().routes).toMatchObject([
      { name: 'Home' },
      { name: 'Session' },
    ]);
  });

  test('on a reminder opens the jars to use soon', async () => {
    await renderWithRecord(insertPantryItem, buildPantryItem());
    await tapFirstNotification();

    expect(screen.getByRole('tab', { name: 'Use soon' })).toBeSelected();
  });

  test('on a seal check opens it from a cold start', async () => {
    await renderWithRecord(insertBatch, buildPendingBatch(0));
    screen.unmount();
    platform.clock.advance(12 * HOUR_MS);

    notifier.tapNotification(notifier.deliveredNotifications[0]);
    await mountApp(platform);

    expect(await screen.findByRole('button', { name: 'Jar 1: Unmarked' })).toBeOnTheScreen();
  });
});

describe('scheduling', () => {
  test("replaces a saved seal check's notification with the pantry reminder", async () => {
    await renderWithRecord(insertBatch, buildPendingBatch(14));
    await press('Check seals');
    await press('Mark the rest sealed');
    await press('Add 7 jars to pantry');

    expect(await notifier.getScheduledIds()).toEqual(['reminder-2028-08-13']);
  });

  test('restores on foreground a notification that the system dropped', async () => {
    await renderWithRecord(insertPantryItem, buildPantryItem());
    await notifier.cancelNotification('reminder-2028-08-13');
    await emitForeground();

    expect(await notifier.getScheduledIds()).toEqual(['reminder-2028-08-13']);
  });

  test('is repeated when the permission is granted', async () => {
    notifier.setPermissionStatus('undetermined');
    notifier.setShouldFailScheduling(true);
    await renderWithRecord(insertBatch, buildPendingBatch(0));
    await press('Open seal check');
    notifier.setShouldFailScheduling(false);
    await press(/Allow notifications/);

    expect(await notifier.getScheduledIds()).toEqual(['seal-open-batch-1', 'seal-last-batch-1']);
  });

  test('names the channels', async () => {
    await renderApp({ platform });

    expect(notifier.getChannelNames()).toEqual({
      timerName: 'Canning timers',
      pantryName: 'Seal checks and pantry reminders',
    });
  });
});

describe('the alarm warning', () => {
  test.each(['denied', 'muted', 'undetermined'])('shows when the status is %s', async (status) => {
    notifier.setPermissionStatus(status);
    await renderWithTimer();

    expect(screen.getByText(ALARM_WARNING)).toBeOnTheScreen();
  });

  test('shows when the timer cannot be scheduled', async () => {
    notifier.setShouldFailScheduling(true);
    await renderWithTimer();

    expect(screen.getByText(ALARM_WARNING)).toBeOnTheScreen();
  });

  test('does not show while scheduling is under way', async () => {
    notifier.scheduleNotification = () => new Promise(() => {});
    await renderWithTimer();

    expect(screen.getByRole('timer')).toBeOnTheScreen();
    expect(screen.queryByText(ALARM_WARNING)).toBeNull();
  });

  test("disappears after notifications are allowed in the phone's settings", async () => {
    notifier.setPermissionStatus('denied');
    await renderWithTimer();
    notifier.setPermissionStatus('granted');
    await emitForeground();

    expect(screen.queryByText(ALARM_WARNING)).toBeNull();
  });
});
