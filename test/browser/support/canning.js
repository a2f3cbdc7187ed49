const { expect } = require('@playwright/test');
const { advanceClock, isAlarmPlaying } = require('./app');

const MINUTE_MS = 60_000;
const COOLING_MS = 12 * 60 * MINUTE_MS;

/** Returns a pattern for the text of `key`, in any plural form and with any placeholder values. */
function getTextPattern(languageTag, key) {
  const path = key.split('.');
  const name = path.pop();
  const strings = require(`../../../src/i18n/locales/${languageTag}`);
  const group = path.reduce((parent, segment) => parent[segment], strings);
  const sources = Object.keys(group)
    .filter((candidate) => candidate.split('_')[0] === name)
    .map((candidate) =>
      group[candidate]
        .replace(/[.*+?^$()|[\]\\]/g, '\\$&')
        .replace(/{{.+?}}/g, '.+')
        .replace(/\s/g, '\\s'),
    );
  if (sources.length === 0) throw new Error(`Locale ${languageTag} has no key ${key}`);
  // An accessible name can go on with other text, but "Weiter" must not match "Weitere Optionen".
  return new RegExp(`^(${sources.join('|')})(?![a-z])`);
}

/**
 * Goes from Home through a session and its seal check to the pantry, in an app that shows
 * `languageTag`. `timers` lists each expected timer in order. `onScreen(name)`
 * runs on each screen along the way.
 */
async function completeCanningFlow(
  page,
  { languageTag = 'en', recipeId, choiceKeys, timers, onScreen },
) {
  const toPattern = (key) => getTextPattern(languageTag, key);
  const getControl = (key, role = 'button') => page.getByRole(role, { name: toPattern(key) });

  async function leaveScreen(name, buttonKey) {
    await expect(getControl(buttonKey)).toBeEnabled();
    await onScreen?.(name);
    await getControl(buttonKey).click();
  }

  async function tickAllCheckboxes(awaitedKey) {
    await getControl(awaitedKey, 'checkbox').waitFor();
    for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
  }

  await getControl('home.recipes').click();
  await getControl(`recipes.${recipeId}.name`).first().click();
  await getControl('session.start').click();

  await getControl('common.continue').waitFor();
  for (const key of choiceKeys) await getControl(key, 'radio').click();
  await leaveScreen('jars', 'common.continue');
  await tickAllCheckboxes('session.equipment.lids');
  await leaveScreen('equipment', 'common.continue');
  await tickAllCheckboxes('session.fill.headspace');
  await leaveScreen('fill', 'common.continue');

  for (const { stepId, startKey, minutes } of timers) {
    await leaveScreen(`${stepId}-waiting`, startKey);
    await page.getByText(toPattern('session.timer.endsAt')).waitFor();
    await onScreen?.(`${stepId}-running`);
    await advanceClock(page, minutes * MINUTE_MS);
    await expect.poll(() => isAlarmPlaying(page)).toBe(true);
    await leaveScreen(`${stepId}-alarm`, 'alarm.stop');
    await leaveScreen(
      `${stepId}-complete`,
      stepId === 'cool' ? 'common.continue' : 'session.timer.held',
    );
  }
  await leaveScreen('finish', 'session.finish.save');

  await getControl('batch.seals.check').click();
  await advanceClock(page, COOLING_MS);
  await leaveScreen('seal-check', 'sealCheck.markRest');
  await getControl('sealCheck.addToPantry').click();
  await getControl('sealCheck.openPantry').click();
}

const PRESSURE_FLOW = {
  recipeId: 'green-beans',
  choiceKeys: ['common.pack.raw', 'common.jarSize.quart', 'common.gauge.dial'],
  timers: [
    { stepId: 'vent', startKey: 'session.steam.start', minutes: 10 },
    { stepId: 'process', startKey: 'session.dial.start', minutes: 25 },
    { stepId: 'cool', startKey: 'session.cool.start.pressure', minutes: 10 },
  ],
};

// The process time is that of 1,001 to 3,000 ft.
const WATER_BATH_FLOW = {
  recipeId: 'tomato-juice',
  choiceKeys: ['common.jarSize.quart'],
  timers: [
    { stepId: 'process', startKey: 'session.boil.start', minutes: 45 },
    { stepId: 'cool', startKey: 'session.cool.start.waterBath', minutes: 5 },
  ],
};

module.exports = { completeCanningFlow, getTextPattern, PRESSURE_FLOW, WATER_BATH_FLOW };
