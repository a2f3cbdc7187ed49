import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import RecipeList from '../components/recipe/RecipeList';
import Screen from '../components/Screen';
import SearchField from '../components/SearchField';
import Tabs from '../components/Tabs';
import { RECIPE_CATEGORIES } from '../content';
import useRecipeSearch from '../hooks/useRecipeSearch';

const ALL_CATEGORIES = 'all';

export default function RecipesScreen({ navigation }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState(ALL_CATEGORIES);
  const recipes = useRecipeSearch(query).filter(
    (recipe) => category === ALL_CATEGORIES || recipe.category === category,
  );

  const openRecipe = useCallback(
    (recipeId) => navigation.navigate('RecipeDetail', { recipeId }),
    [navigation],
  );

  // A search covers every category, or it would report a listed food as untested.
  function handleQueryChange(newQuery) {
    setQuery(newQuery);
    setCategory(ALL_CATEGORIES);
  }

  function handleCategoryChange(newCategory) {
    setQuery('');
    setCategory(newCategory);
  }

  return (
    <Screen
      title={t('home.recipes')}
      headerContent={
        <SearchField
          label={t('recipeList.search')}
          value={query}
          onChangeText={handleQueryChange}
        />
      }
      isScrollable={false}
    >
      <Tabs
        options={[ALL_CATEGORIES, ...RECIPE_CATEGORIES].map((value) => ({
          value,
          label: t(`recipeList.categories.${value}`),
        }))}
        value={category}
        onChange={handleCategoryChange}
      />
      <RecipeList key={category} recipes={recipes} onSelect={openRecipe} />
    </Screen>
  );
}
