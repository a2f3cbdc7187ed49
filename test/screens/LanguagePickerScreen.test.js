import { screen } from '@testing-library/react-native';
import german from '../../src/i18n/locales/de.json';
import { loadSettings } from '../../src/services/settings';
import { createFakePlatform } from '../fakes/platform';
import {
  advanceClock,
  navigateTo,
  press,
  renderApp,
  restartApp,
  typeText,
  withServiceContext,
} from '../support/renderApp';
import { pressWhenEnabled, renderSession } from '../support/renderSession';
import { buildSessionAtStep, MINUTE_MS } from '../support/sessions';

async function selectGerman() {
  await navigateTo('LanguagePicker');
  await press(/^Deutsch/, 'radio');
}

async function startTenMinuteTimer() {
  const session = buildSessionAtStep('process', { recipeId: 'dill-pickles', jarSize: 'pint' });
  const { platform } = await renderSession(session);
  await pressWhenEnabled(/start timer/);
  return platform;
}

test("a fresh install starts in the phone's language", async () => {
  const platform = createFakePlatform();
  platform.localization.setLocales([{ languageTag: 'de-DE', regionCode: 'DE' }]);

  await renderApp({ platform, settings: null });

  expect(screen.getByText(german.onboarding.headline)).toBeOnTheScreen();
});

test('says that the translations are machine-translated', async () => {
  await renderApp({ route: ['LanguagePicker'] });

  expect(screen.getByText(/machine-translated and not reviewed/)).toBeOnTheScreen();
});

test.each(['cestina', 'czech'])('a search for "%s" finds only Čeština', async (query) => {
  await renderApp({ route: ['LanguagePicker'] });

  await typeText('Search', query);

  expect(screen.getByRole('radio')).toHaveTextContent(/Čeština/);
});

test('keeps the language after a restart', async () => {
  const { platform } = await renderApp();
  await selectGerman();

  await restartApp(platform);

  expect(screen.getByText(german.nextStep.firstBatch)).toBeOnTheScreen();
});

test('stores a language chosen before onboarding once onboarding ends', async () => {
  const { platform } = await renderApp({ settings: null });
  await selectGerman();

  await press(german.onboarding.start);
  await press(german.onboarding.acknowledge, 'checkbox');
  await press(german.common.continue);
  await typeText(german.altitude.label, '500');
  await press(german.common.done);

  expect(await withServiceContext(platform, loadSettings)).toMatchObject({ locale: 'de' });
});

test('switching keeps a running timer', async () => {
  const platform = await startTenMinuteTimer();
  await advanceClock(platform, 3 * MINUTE_MS);

  await selectGerman();

  expect(await screen.findByText('7:00')).toBeOnTheScreen();
});

test('switching rewrites a pending notification', async () => {
  const platform = await startTenMinuteTimer();

  await selectGerman();
  await advanceClock(platform, 10 * MINUTE_MS);

  expect(platform.notifier.deliveredNotifications).toMatchObject([
    { title: german.notifications.process.title },
  ]);
});

test('Recipe Detail can show its text in English', async () => {
  await renderApp({
    settings: { locale: 'de' },
    route: ['RecipeDetail', { recipeId: 'green-beans' }],
  });

  await press(german.recipeDetail.showEnglish);

  expect(screen.getByText(/A water bath is never safe/)).toBeOnTheScreen();
});
