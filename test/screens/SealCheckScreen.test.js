import { screen } from '@testing-library/react-native';
import { navigationRef } from '../../src/navigation/navigationRef';
import { createFakePlatform } from '../fakes/platform';
import { advanceClock, navigateTo, press, renderApp, typeText } from '../support/renderApp';
import { buildPendingBatch, markJarNotSealed, renderSealCheck } from '../support/sealCheck';
import { HOUR_MS, MINUTE_MS } from '../support/sessions';

const DISCARD_ADVICE =
  'Discard the food without tasting it, unless it was refrigerated or frozen within 24 hours of processing.';
const SALVAGE_OFFER = /Refrigerate and use|reprocess|How to keep the food/;

const queryJar = (name) => screen.queryByRole('button', { name });

afterEach(() => jest.restoreAllMocks());

describe('while the jars cool', () => {
  let platform;

  beforeEach(async () => {
    ({ platform } = await renderSealCheck(buildPendingBatch(1)));
  });

  test('counts down instead of showing the jars', async () => {
    await advanceClock(platform, 20 * MINUTE_MS);

    expect(screen.getByText('Seal check ready in 10 h 40 min')).toBeOnTheScreen();
    expect(queryJar('Jar 1: Unmarked')).toBeNull();
  });

  test('opens by itself 12 hours after the finish', async () => {
    await advanceClock(platform, 11 * HOUR_MS);

    expect(queryJar('Jar 1: Unmarked')).toBeOnTheScreen();
  });

  test('opens early after a warning', async () => {
    await press('Check early');
    expect(screen.getByText(/can make an unsealed jar look sealed/)).toBeOnTheScreen();

    await press('Check anyway');
    expect(queryJar('Jar 1: Unmarked')).toBeOnTheScreen();
  });

  test('stays locked when the warning is cancelled', async () => {
    await press('Check early');
    await press('Cancel');

    expect(queryJar('Jar 1: Unmarked')).toBeNull();
  });
});

describe('an unsealed jar', () => {
  test('found at 20 hours gets the deadline', async () => {
    await renderSealCheck(buildPendingBatch(20));
    await markJarNotSealed(1);

    expect(screen.getByText(/reprocess within 24 hours: by Aug 14, 2:00\sPM\./)).toBeOnTheScreen();
  });

  test('found at 48 hours gets only the advice to discard', async () => {
    await renderSealCheck(buildPendingBatch(48));
    await markJarNotSealed(1);

    expect(screen.getByText(DISCARD_ADVICE)).toBeOnTheScreen();
    expect(screen.queryByText(SALVAGE_OFFER)).toBeNull();
  });

  test('gets the advice to discard when the deadline passes on screen', async () => {
    const { platform } = await renderSealCheck(buildPendingBatch(23));
    await markJarNotSealed(1);
    await advanceClock(platform, HOUR_MS + MINUTE_MS);

    expect(screen.getByText(DISCARD_ADVICE)).toBeOnTheScreen();
  });

  test('of a batch logged for today gets a deadline that names today', async () => {
    const { platform } = await renderSealCheck(
      buildPendingBatch(0, { date: '2027-08-14', processEndedAt: null }),
    );
    await advanceClock(platform, 12 * HOUR_MS);
    await markJarNotSealed(1);

    expect(screen.getByText(/by Aug 14, 11:59\sPM\./)).toBeOnTheScreen();
  });

  test('of a batch logged for yesterday counts from the start of that day', async () => {
    await renderSealCheck(buildPendingBatch(12, { date: '2027-08-13', processEndedAt: null }));
    await markJarNotSealed(1);

    expect(screen.getByText(DISCARD_ADVICE)).toBeOnTheScreen();
  });

  test.each([
    [14, 'How to keep the food', /refrigerate the food and eat it within/],
    [48, 'How to discard it safely', /Never taste suspect food/],
  ])(
    'found at %i hours leads to the answer for "%s"',
    async (elapsedHours, label, expectedText) => {
      await renderSealCheck(buildPendingBatch(elapsedHours));
      await markJarNotSealed(1);
      await press(label);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('is discarded if cracked, even before the deadline', async () => {
    await renderSealCheck(buildPendingBatch(14));
    await markJarNotSealed(1);

    expect(screen.getByText('Always discard food from a cracked jar.')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  let platform;

  beforeEach(async () => {
    ({ platform } = await renderSealCheck(buildPendingBatch(14, { jarCount: 2 })));
  });

  test('needs every jar marked', async () => {
    await press('Jar 1: Unmarked');

    expect(screen.getByRole('button', { name: 'Mark every jar to save' })).toBeDisabled();
  });

  test('shows where and how the jars are stored', async () => {
    await press('Mark the rest sealed');
    await typeText('Location', ' Basement ');
    await press('Add 2 jars to pantry');

    expect(screen.getByText('Basement')).toBeOnTheScreen();
    expect(screen.getByText(/in a dark, dry place at 50–70 °F/)).toBeOnTheScreen();
  });

  test('leads to the labels of the batch', async () => {
    await press('Mark the rest sealed');
    await press('Add 2 jars to pantry');
    await press('Print labels');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Labels',
      params: { batchIds: ['batch-1'] },
    });
  });

  test('refuses a location of 41 characters', async () => {
    await press('Mark the rest sealed');
    await typeText('Location', 'x'.repeat(41));
    await press('Add 2 jars to pantry');

    expect(screen.getByText('Too long. Characters allowed: 40.')).toBeOnTheScreen();
  });

  test('offers no pantry when no jar sealed', async () => {
    await markJarNotSealed(1);
    await markJarNotSealed(2);
    await press('Save');

    expect(screen.getByText('0 of 2 sealed')).toBeOnTheScreen();
    expect(screen.queryByText('Open pantry')).toBeNull();
  });

  test('keeps the marks when the write fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    await markJarNotSealed(2);
    await press('Mark the rest sealed');
    platform.sqlite.setShouldFailWrites(true);
    await press('Add 1 jar to pantry');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(queryJar('Jar 2: Not sealed')).toBeOnTheScreen();
  });

  test('is not offered again for a checked batch', async () => {
    await press('Mark the rest sealed');
    await press('Add 2 jars to pantry');
    await press('Back');
    await navigateTo('SealCheck', { batchId: 'batch-1' });

    expect(screen.getByText('2 of 2 sealed')).toBeOnTheScreen();
  });
});

test('asks before leaving with unsaved marks', async () => {
  await renderSealCheck(buildPendingBatch(14));
  await press('Jar 1: Unmarked');
  await press('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('says that a batch was deleted', async () => {
  await renderApp({ route: ['SealCheck', { batchId: 'deleted' }] });

  expect(screen.getByText('This batch was deleted')).toBeOnTheScreen();
});

test('offers notifications to a user who was never asked', async () => {
  const platform = createFakePlatform();
  platform.notifier.setPermissionStatus('undetermined');
  await renderSealCheck(buildPendingBatch(1), { platform });

  await press(/Allow notifications/);

  expect(await platform.notifier.getPermissionStatus()).toBe('granted');
});
