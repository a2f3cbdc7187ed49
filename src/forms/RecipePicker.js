import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../components/AppText';
import JarArtwork from '../components/artwork/JarArtwork';
import Icon from '../components/Icon';
import ModalScreen from '../components/ModalScreen';
import RecipeList from '../components/recipe/RecipeList';
import SearchField from '../components/SearchField';
import Touchable from '../components/Touchable';
import { getRecipe } from '../content';
import useRecipeSearch from '../hooks/useRecipeSearch';
import { radii, sizes, spacing, useTheme } from '../theme';

function RecipeSearch({ onSelect, onClose }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const recipes = useRecipeSearch(query);
  return (
    <ModalScreen
      title={t('common.chooseRecipe')}
      headerContent={
        <SearchField label={t('recipeList.search')} value={query} onChangeText={setQuery} />
      }
      isScrollable={false}
      onClose={onClose}
    >
      <RecipeList recipes={recipes} onSelect={onSelect} />
    </ModalScreen>
  );
}

/** `value` is a recipe id or null. */
export default function RecipePicker({ value, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const recipe = getRecipe(value);

  function handleSelect(recipeId) {
    setIsOpen(false);
    onChange(recipeId);
  }

  return (
    <>
      <Touchable
        aria-expanded={isOpen}
        style={[styles.button, { backgroundColor: colors.card, borderColor: colors.inputBorder }]}
        onPress={() => setIsOpen(true)}
      >
        <JarArtwork artwork={recipe?.artwork} isEmpty={!recipe} size={34} />
        <AppText variant="bodyStrong" style={styles.name}>
          {t(recipe?.name ?? 'common.chooseRecipe')}
        </AppText>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      {isOpen && <RecipeSearch onSelect={handleSelect} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  name: { flex: 1 },
});
