import { glossaryTerms, recipes, syrups, troubleshootingTopics } from '../../src/content';

function getRecipeTexts(recipe) {
  return [
    { key: recipe.name },
    { key: recipe.otherNames },
    ...(recipe.yield ? [recipe.yield] : []),
    ...recipe.ingredients.map((ingredient) => ingredient.text),
    ...recipe.steps,
    ...recipe.cautions,
    ...recipe.requiredChecks,
  ];
}

/** Every `{ key, values }` that the bundled content refers to. */
export const contentTexts = [
  ...recipes.flatMap(getRecipeTexts),
  ...syrups.map((syrup) => ({ key: syrup.name })),
  ...glossaryTerms.flatMap((term) => [{ key: term.name }, term.definition]),
  ...troubleshootingTopics.flatMap((topic) => [{ key: topic.title }, ...topic.paragraphs]),
];
