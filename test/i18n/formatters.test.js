import { createFormatters } from '../../src/i18n/formatters';

const feetFormatters = createFormatters({ unit: 'ft' });
const metricFormatters = createFormatters({ unit: 'm' });

const normalizeSpaces = (text) => text.replace(/\s/g, ' ');

test('joins an amount and its unit with a no-break space', () => {
  expect(feetFormatters.formatPressure(12)).toBe('12\u00a0psi');
});

test.each([
  [{ amount: 0.5, unit: 'in' }, '½ in'],
  [{ amount: 1.25, unit: 'in' }, '1¼ in'],
  [{ amount: 0.75, unit: 'cup' }, '¾ cup'],
  [{ amount: 1.5, unit: 'cup' }, '1½ cups'],
  [{ amount: 30, maxAmount: 60, unit: 'sec' }, '30–60 sec'],
  [{ amount: 8, unit: 'count' }, '8'],
])('formats %j as %s', (quantity, expectedText) => {
  expect(normalizeSpaces(feetFormatters.formatQuantity(quantity))).toBe(expectedText);
});

test.each([
  [{ amount: 1, unit: 'in' }, '1 in (2.5 cm)'],
  [{ amount: 11, unit: 'psi' }, '11 psi (76 kPa)'],
  [{ amount: 15, unit: 'psi' }, '15 psi (103 kPa)'],
  [{ amount: 180, unit: 'fahrenheit' }, '180 °F (82 °C)'],
  [{ amount: 14, unit: 'lb' }, '14 lb (6.35 kg)'],
  [{ amount: 2, unit: 'tbsp', isAcid: true }, '2 tbsp (30 mL)'],
  [{ amount: 2, maxAmount: 3, unit: 'in' }, '2–3 in (5.1–7.6 cm)'],
  [{ amount: 25, unit: 'min' }, '25 min'],
])('formats %j in metric as %s', (quantity, expectedText) => {
  expect(normalizeSpaces(metricFormatters.formatQuantity(quantity))).toBe(expectedText);
});

test('rounds an acid amount up where another amount rounds down', () => {
  const cup = { amount: 1, unit: 'cup' };

  expect(normalizeSpaces(metricFormatters.formatQuantity(cup))).toBe('1 cup (235 mL)');
  expect(normalizeSpaces(metricFormatters.formatQuantity({ ...cup, isAcid: true }))).toBe(
    '1 cup (240 mL)',
  );
});

test.each([
  [{ minFt: 0, maxFt: 1000 }, '0–1,000 ft (0–304 m)'],
  [{ minFt: 1001, maxFt: 3000 }, '1,001–3,000 ft (305–914 m)'],
  [{ minFt: 8001, maxFt: 10_000 }, '8,001–10,000 ft (2,439–3,048 m)'],
])('shows the whole meters that fall in the bracket %j', (bracket, expectedText) => {
  expect(normalizeSpaces(metricFormatters.formatAltitudeRange(bracket))).toBe(expectedText);
});

test('shows the volume of a US quart in metric', () => {
  expect(normalizeSpaces(metricFormatters.formatJarSize('quart'))).toBe('Quart (946 mL)');
});

test('reads a calendar date as a local date', () => {
  expect(feetFormatters.formatDate('2027-08-01')).toBe('Aug 1, 2027');
});

test('keeps whole minutes in a countdown of more than an hour', () => {
  expect(feetFormatters.formatCountdown(90 * 60 + 5)).toBe('90:05');
});

test('rounds a duration up to the minute', () => {
  expect(feetFormatters.formatDuration(61 * 60_000 + 1)).toBe('1 h 2 min');
});
