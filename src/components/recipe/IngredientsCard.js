import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormatters from '../../hooks/useFormatters';
import { spacing, useTheme } from '../../theme';
import AppText from '../AppText';
import ContentText from '../ContentText';
import TitledCard from '../TitledCard';

function IngredientRow({ ingredient }) {
  const { colors } = useTheme();
  const { formatQuantityParts } = useFormatters();
  const { text, metricText } = ingredient.quantity ? formatQuantityParts(ingredient.quantity) : {};
  return (
    <View style={[styles.row, { borderColor: colors.border }]}>
      {text && (
        <View style={styles.quantity}>
          <AppText variant="bodyStrong">{text}</AppText>
          {metricText && (
            <AppText variant="detail" color="secondaryText">
              {metricText}
            </AppText>
          )}
        </View>
      )}
      <View style={styles.name}>
        <ContentText text={ingredient.text} />
      </View>
    </View>
  );
}

export default function IngredientsCard({ recipe }) {
  const { t } = useTranslation();
  if (!recipe.yield && recipe.ingredients.length === 0) {
    return null;
  }
  return (
    <TitledCard title={t('recipeDetail.ingredients')}>
      {recipe.yield && <ContentText text={recipe.yield} />}
      {recipe.ingredients.map((ingredient, index) => (
        <IngredientRow key={index} ingredient={ingredient} />
      ))}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.gap,
    paddingTop: spacing.gap,
    borderTopWidth: 1,
  },
  quantity: { minWidth: '28%', maxWidth: '100%' },
  name: { flexGrow: 1, flexBasis: '60%' },
});
