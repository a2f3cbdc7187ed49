import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { contentStyle } from '../../theme';
import EmptyState from '../EmptyState';
import RecipeRow from './RecipeRow';

export default function RecipeList({ recipes, onSelect }) {
  const { t } = useTranslation();
  return (
    <FlatList
      data={recipes}
      renderItem={({ item }) => <RecipeRow recipe={item} onSelect={onSelect} />}
      ListEmptyComponent={
        <EmptyState title={t('recipeList.emptyTitle')} message={t('recipeList.emptyBody')} />
      }
      contentContainerStyle={contentStyle}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
