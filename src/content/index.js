import glossaryTerms from './glossary.json';
import recipes from './recipes.json';
import syrups from './syrups.json';
import troubleshootingTopics from './troubleshooting.json';

export { glossaryTerms, recipes, syrups, troubleshootingTopics };

export const RECIPE_CATEGORIES = ['fruit', 'tomato', 'pickle', 'vegetable', 'meat', 'broth'];

const recipesById = new Map(recipes.map((recipe) => [recipe.id, recipe]));

/** Returns undefined when no bundled recipe has `recipeId`. */
export function getRecipe(recipeId) {
  return recipesById.get(recipeId);
}
