import { z } from 'zod';
import {
  glossaryTerms,
  RECIPE_CATEGORIES,
  recipes,
  syrups,
  troubleshootingTopics,
} from '../../src/content';

const UNITS = [
  ...['in', 'lb', 'cup', 'tbsp', 'tsp', 'pint', 'quart', 'gallon', 'fahrenheit', 'psi'],
  ...['sec', 'min', 'hour', 'day', 'month', 'percent', 'count'],
];

const string = z.string().min(1);
const pack = z.enum(['hot', 'raw']);
const jarSize = z.enum(['halfPint', 'pint', 'quart']);
const minutes = z.int().positive();
const color = z.string().regex(/^#[0-9A-F]{6}$/);

const quantity = z
  .strictObject({
    amount: z.number().positive(),
    maxAmount: z.number().optional(),
    unit: z.enum(UNITS),
    isAcid: z.literal(true).optional(),
  })
  .refine(
    ({ amount, maxAmount = Infinity }) => maxAmount > amount,
    'maxAmount must be greater than amount',
  );

const text = z.strictObject({ key: string, values: z.record(string, quantity).optional() });
const sourceFields = { sourceCitation: string, sourceUrl: z.url({ protocol: /^https$/ }) };

const recipeSchema = z.strictObject({
  id: string,
  name: string,
  otherNames: string,
  category: z.enum(RECIPE_CATEGORIES),
  lowAcid: z.boolean(),
  method: z.enum(['waterBath', 'pressure']),
  packs: z.array(pack).min(1),
  jarSizes: z.array(jarSize).min(1),
  headspaceIn: z.literal([0.25, 0.5, 1, 1.25]),
  timeTable: z.array(z.strictObject({ pack, jarSize, bracketMaxFt: z.int(), minutes })),
  pressureMinutes: z.array(z.strictObject({ pack, jarSize, minutes })),
  ...sourceFields,
  sterilizedJarSizes: z.array(jarSize),
  artwork: z.strictObject({
    liquidColor: color,
    pieceColor: color,
    pieceShape: z.enum([
      'none',
      'wedge',
      'round',
      'stick',
      'cube',
      'coin',
      'kernel',
      'bean',
      'chunk',
    ]),
  }),
  yield: text.nullable(),
  ingredients: z.array(z.strictObject({ quantity: quantity.nullable(), text })),
  steps: z.array(text.extend({ packs: z.array(pack).min(1).optional() })).min(1),
  syrupIds: z.array(z.enum(syrups.map((syrup) => syrup.id))),
  settingTemperatures: z.array(z.strictObject({ altitudeFt: z.int(), degreesF: z.int() })),
  cautions: z.array(text),
  requiredChecks: z.array(text.extend({ id: string, jarSizes: z.array(jarSize).optional() })),
});

const syrupLoad = z.strictObject({ water: quantity, sugar: quantity });
const syrupSchema = z.strictObject({
  id: string,
  name: string,
  ninePintLoad: syrupLoad,
  sevenQuartLoad: syrupLoad,
});

const termSchema = z.strictObject({ id: string, name: string, definition: text });

const topicSchema = z.strictObject({
  id: string,
  title: string,
  isEmergency: z.literal(true).optional(),
  paragraphs: z.array(text).min(1),
  ...sourceFields,
});

describe.each([
  ['recipes', recipes, recipeSchema, 30],
  ['syrups', syrups, syrupSchema, 5],
  ['glossaryTerms', glossaryTerms, termSchema, 26],
  ['troubleshootingTopics', troubleshootingTopics, topicSchema, 10],
])('%s', (collectionName, entries, schema, expectedCount) => {
  test(`has ${expectedCount} entries`, () => {
    expect(entries).toHaveLength(expectedCount);
  });

  test('has unique ids', () => {
    expect(new Set(entries.map((entry) => entry.id)).size).toBe(entries.length);
  });

  test('matches its schema', () => {
    expect(z.array(schema).safeParse(entries).error?.issues).toBeUndefined();
  });
});
