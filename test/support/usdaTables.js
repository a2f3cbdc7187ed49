// Process tables of the USDA Complete Guide to Home Canning (revised 2015), one entry per printed
// row. Model-transcribed from images of the pages, independently of src/content/recipes.json.
// Correct an entry only from a rendered page: the PDFs' text layer holds other recipes' tables.

const HOT = ['hot'];
const RAW = ['raw'];
const HOT_AND_RAW = ['hot', 'raw'];

const PINTS = ['pint'];
const QUARTS = ['quart'];
const HALF_PINTS_OR_PINTS = ['halfPint', 'pint'];
const PINTS_OR_QUARTS = ['pint', 'quart'];

// [recipeId, page, packs, jarSizes, minutes by the lowest altitude of each printed column]
const WATER_BATH_TABLE = [
  ['apple-butter', '2-6', HOT, HALF_PINTS_OR_PINTS, { 0: 5, 1001: 10, 6001: 15 }],
  ['apple-butter', '2-6', HOT, QUARTS, { 0: 10, 1001: 15, 6001: 20 }],
  ['apples-sliced', '2-7', HOT, PINTS_OR_QUARTS, { 0: 20, 1001: 25, 3001: 30, 6001: 35 }],
  ['applesauce', '2-8', HOT, PINTS, { 0: 15, 1001: 20, 3001: 20, 6001: 25 }],
  ['applesauce', '2-8', HOT, QUARTS, { 0: 20, 1001: 25, 3001: 30, 6001: 35 }],
  ['berries-whole', '2-10', HOT, PINTS_OR_QUARTS, { 0: 15, 1001: 20, 3001: 20, 6001: 25 }],
  ['berries-whole', '2-10', RAW, PINTS, { 0: 15, 1001: 20, 3001: 20, 6001: 25 }],
  ['berries-whole', '2-10', RAW, QUARTS, { 0: 20, 1001: 25, 3001: 30, 6001: 35 }],
  ['cherries-whole', '2-13', HOT, PINTS, { 0: 15, 1001: 20, 3001: 20, 6001: 25 }],
  ['cherries-whole', '2-13', HOT, QUARTS, { 0: 20, 1001: 25, 3001: 30, 6001: 35 }],
  ['cherries-whole', '2-13', RAW, PINTS_OR_QUARTS, { 0: 25, 1001: 30, 3001: 35, 6001: 40 }],
  ['peaches', '2-19', HOT, PINTS, { 0: 20, 1001: 25, 3001: 30, 6001: 35 }],
  ['peaches', '2-19', HOT, QUARTS, { 0: 25, 1001: 30, 3001: 35, 6001: 40 }],
  ['peaches', '2-19', RAW, PINTS, { 0: 25, 1001: 30, 3001: 35, 6001: 40 }],
  ['peaches', '2-19', RAW, QUARTS, { 0: 30, 1001: 35, 3001: 40, 6001: 45 }],
  ['pears', '2-20', HOT, PINTS, { 0: 20, 1001: 25, 3001: 30, 6001: 35 }],
  ['pears', '2-20', HOT, QUARTS, { 0: 25, 1001: 30, 3001: 35, 6001: 40 }],
  ['plums', '2-22', HOT_AND_RAW, PINTS, { 0: 20, 1001: 25, 3001: 30, 6001: 35 }],
  ['plums', '2-22', HOT_AND_RAW, QUARTS, { 0: 25, 1001: 30, 3001: 35, 6001: 40 }],
  ['tomato-juice', '3-6', HOT, PINTS, { 0: 35, 1001: 40, 3001: 45, 6001: 50 }],
  ['tomato-juice', '3-6', HOT, QUARTS, { 0: 40, 1001: 45, 3001: 50, 6001: 55 }],
  ['tomatoes-crushed', '3-8', HOT, PINTS, { 0: 35, 1001: 40, 3001: 45, 6001: 50 }],
  ['tomatoes-crushed', '3-8', HOT, QUARTS, { 0: 45, 1001: 50, 3001: 55, 6001: 60 }],
  ['tomato-sauce', '3-9', HOT, PINTS, { 0: 35, 1001: 40, 3001: 45, 6001: 50 }],
  ['tomato-sauce', '3-9', HOT, QUARTS, { 0: 40, 1001: 45, 3001: 50, 6001: 55 }],
  ['tomatoes-whole-in-water', '3-10', HOT_AND_RAW, PINTS, { 0: 40, 1001: 45, 3001: 50, 6001: 55 }],
  ['tomatoes-whole-in-water', '3-10', HOT_AND_RAW, QUARTS, { 0: 45, 1001: 50, 3001: 55, 6001: 60 }],
  ['tomato-salsa', '3-21', HOT, PINTS, { 0: 15, 1001: 20, 6001: 25 }],
  ['bread-and-butter-pickles', '6-10', HOT, PINTS_OR_QUARTS, { 0: 10, 1001: 15, 6001: 20 }],
  ['dill-pickles', '6-10', RAW, PINTS, { 0: 10, 1001: 15, 6001: 20 }],
  ['dill-pickles', '6-10', RAW, QUARTS, { 0: 15, 1001: 20, 6001: 25 }],
  ['dilly-beans', '6-14', RAW, PINTS, { 0: 5, 1001: 10, 6001: 15 }],
  ['pickled-beets', '6-16', HOT, PINTS_OR_QUARTS, { 0: 30, 1001: 35, 3001: 40, 6001: 45 }],
  ['strawberry-jam', '7-7', HOT, HALF_PINTS_OR_PINTS, { 0: 5, 1001: 10, 6001: 15 }],
];

// [recipeId, page, packs, jarSizes, minutes]
const PRESSURE_TABLE = [
  ['spaghetti-sauce', '3-14', HOT, PINTS, 20],
  ['spaghetti-sauce', '3-14', HOT, QUARTS, 25],
  ['dried-beans', '4-6', HOT, PINTS, 75],
  ['dried-beans', '4-6', HOT, QUARTS, 90],
  ['green-beans', '4-9', HOT_AND_RAW, PINTS, 20],
  ['green-beans', '4-9', HOT_AND_RAW, QUARTS, 25],
  ['carrots', '4-10', HOT_AND_RAW, PINTS, 25],
  ['carrots', '4-10', HOT_AND_RAW, QUARTS, 30],
  ['corn-whole-kernel', '4-12', HOT_AND_RAW, PINTS, 55],
  ['corn-whole-kernel', '4-12', HOT_AND_RAW, QUARTS, 85],
  ['potatoes-white', '4-17', HOT, PINTS, 35],
  ['potatoes-white', '4-17', HOT, QUARTS, 40],
  ['pumpkin-cubed', '4-18', HOT, PINTS, 55],
  ['pumpkin-cubed', '4-18', HOT, QUARTS, 90],
  ['chicken-boneless', '5-5', HOT_AND_RAW, PINTS, 75],
  ['chicken-boneless', '5-5', HOT_AND_RAW, QUARTS, 90],
  ['chicken-bone-in', '5-5', HOT_AND_RAW, PINTS, 65],
  ['chicken-bone-in', '5-5', HOT_AND_RAW, QUARTS, 75],
  ['meat-cubes', '5-7', HOT_AND_RAW, PINTS, 75],
  ['meat-cubes', '5-7', HOT_AND_RAW, QUARTS, 90],
  ['beef-broth', '5-7', HOT, PINTS, 20],
  ['beef-broth', '5-7', HOT, QUARTS, 25],
  ['chicken-broth', '5-7', HOT, PINTS, 20],
  ['chicken-broth', '5-7', HOT, QUARTS, 25],
];

function expandPrintedRow([recipeId, page, packs, jarSizes, minutes]) {
  return packs.flatMap((pack) =>
    jarSizes.map((jarSize) => ({ recipeId, page, pack, jarSize, minutes })),
  );
}

export const USDA_WATER_BATH_ROWS = WATER_BATH_TABLE.flatMap(expandPrintedRow);
export const USDA_PRESSURE_ROWS = PRESSURE_TABLE.flatMap(expandPrintedRow);

// Every row of PRESSURE_TABLE is printed with these columns. The last one reads "Above 1,000 ft".
export const USDA_PRESSURE_COLUMNS = [
  { gauge: 'dial', minFt: 0, maxFt: 2000, psi: 11 },
  { gauge: 'dial', minFt: 2001, maxFt: 4000, psi: 12 },
  { gauge: 'dial', minFt: 4001, maxFt: 6000, psi: 13 },
  { gauge: 'dial', minFt: 6001, maxFt: 8000, psi: 14 },
  { gauge: 'weighted', minFt: 0, maxFt: 1000, psi: 10 },
  { gauge: 'weighted', minFt: 1001, maxFt: 10_000, psi: 15 },
];
