import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import Banner from './Banner';
import ContentText from './ContentText';

export default function RecipeCautions({ recipe }) {
  const { t } = useTranslation();
  if (recipe.cautions.length === 0) {
    return null;
  }
  return (
    <Banner tone="warning" title={t('recipeDetail.cautions')}>
      <View style={styles.list}>
        {recipe.cautions.map((caution) => (
          <ContentText key={caution.key} variant="label" color="warningText" text={caution} />
        ))}
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.small },
});
