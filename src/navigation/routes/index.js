import { dataRoutes } from './data';
import { journalRoutes } from './journal';
import { lookupRoutes } from './lookup';
import { sealRoutes } from './seal';
import { sessionRoutes } from './session';
import { sharingRoutes } from './sharing';

/** Each route's `getComponent`, so that a screen is evaluated when it is first opened. */
export const routes = {
  Home: () => require('../../screens/HomeScreen').default,
  Recipes: () => require('../../screens/RecipesScreen').default,
  RecipeDetail: () => require('../../screens/RecipeDetailScreen').default,
  Calculator: () => require('../../screens/CalculatorScreen').default,
  Glossary: () => require('../../screens/GlossaryScreen').default,
  LanguagePicker: () => require('../../screens/LanguagePickerScreen').default,
  ...dataRoutes,
  ...journalRoutes,
  ...lookupRoutes,
  ...sealRoutes,
  ...sessionRoutes,
  ...sharingRoutes,
};
