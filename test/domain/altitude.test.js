import * as fc from 'fast-check';
import { convertFeetToMeters, parseAltitude } from '../../src/domain/altitude';

const createRange = (max) => Array.from({ length: max + 1 }, (_, index) => index);
const createFormatter = (locale) => new Intl.NumberFormat(locale).format;

describe('feet', () => {
  test.each([
    ['5280', String],
    ['  5280 ', (altitudeFt) => `  ${altitudeFt} `],
    ['5,280', createFormatter('en-US')],
    ['5.280', createFormatter('de-DE')],
    ['5 280', (altitudeFt) => String(altitudeFt).replace(/\B(?=\d{3}$)/, ' ')],
    ["5'280", (altitudeFt) => String(altitudeFt).replace(/\B(?=\d{3}$)/, "'")],
    ['Swiss grouping', createFormatter('de-CH')],
    ['a no-break space', createFormatter('ru')],
    ['a narrow no-break space', createFormatter('fr')],
    ['Arabic-Indic digits', createFormatter('ar-u-nu-arab')],
    ['Persian digits', createFormatter('fa')],
    ['Devanagari digits', createFormatter('hi-u-nu-deva')],
    ['Bengali digits', createFormatter('bn')],
    ['Thai digits', createFormatter('th-u-nu-thai')],
    ['full-width digits', createFormatter('ja-u-nu-fullwide')],
  ])('parses every altitude from 0 to 10,000 in the spelling %p', (_, formatAltitude) => {
    const misparsedAltitudes = createRange(10_000).filter(
      (altitudeFt) => parseAltitude(formatAltitude(altitudeFt), 'ft').altitudeFt !== altitudeFt,
    );

    expect(misparsedAltitudes).toEqual([]);
  });

  test('ignores the direction marks around a number pasted from right-to-left text', () => {
    expect(parseAltitude('\u200f5,280\u200e', 'ft')).toEqual({ altitudeFt: 5280 });
  });

  test.each([
    ['', 'empty'],
    ['   ', 'empty'],
    ['-20', 'negative'],
    ['− 20', 'negative'],
    ['5.28', 'fraction'],
    ['1000,5', 'fraction'],
    ['5,280.5', 'fraction'],
    ['.5', 'fraction'],
    ['٥٫٢٨٠', 'fraction'],
    ['5,2800', 'grouping'],
    ['52 80', 'grouping'],
    ['5,', 'grouping'],
    ['0.500', 'grouping'],
    ['5,280.000', 'grouping'],
    ['m', 'notNumber'],
    ['2 km', 'notNumber'],
    ['1 mi', 'notNumber'],
    ['600 m ft', 'notNumber'],
    ['-20 m', 'negative'],
    ['5280 m', 'altitudeOutOfRange'],
    ['5k', 'notNumber'],
    ['1e3', 'notNumber'],
    ['0x10', 'notNumber'],
    ['10,001', 'altitudeOutOfRange'],
    ['11000', 'altitudeOutOfRange'],
  ])('refuses %p as %s', (text, errorCode) => {
    expect(parseAltitude(text, 'ft')).toEqual({ errorCode });
  });

  test('never drops a digit from text that it accepts', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(..."0159,.' -"), maxLength: 7 });
    const property = fc.property(textArbitrary, (text) => {
      const { altitudeFt, errorCode } = parseAltitude(text, 'ft');
      fc.pre(!errorCode);

      expect(altitudeFt).toBe(Number(text.match(/\d/g).join('')));
    });

    fc.assert(property, { seed: 539, numRuns: 1000 });
  });
});

test.each([
  ['600 m', 'm', 1969],
  ['600m', 'ft', 1969],
  ['600 Metres ', 'ft', 1969],
  ['5,280 ft.', 'ft', 5280],
  ['5280 feet', 'm', 5280],
])('reads %p in its own unit when the field is in %s', (text, unit, altitudeFt) => {
  expect(parseAltitude(text, unit)).toEqual({ altitudeFt });
});

describe('meters', () => {
  test.each([
    ['0', 0],
    ['304', 998],
    ['305', 1001],
    ['600', 1969],
    ['610', 2002],
    ['3,048', 10_000],
  ])('converts %s m to %d ft', (text, altitudeFt) => {
    expect(parseAltitude(text, 'm')).toEqual({ altitudeFt });
  });

  test('refuses 3,049 m', () => {
    expect(parseAltitude('3,049', 'm')).toEqual({ errorCode: 'altitudeOutOfRange' });
  });

  test('shows every altitude from 0 to 3,048 m as it was entered', () => {
    const changedAltitudes = createRange(3048).filter((altitudeM) => {
      const { altitudeFt } = parseAltitude(String(altitudeM), 'm');
      return convertFeetToMeters(altitudeFt) !== altitudeM;
    });

    expect(changedAltitudes).toEqual([]);
  });
});
