import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import ContentText from '../ContentText';
import Icon from '../Icon';
import TitledCard from '../TitledCard';

export default function RecipeCautions({ recipe }) {
  const { t } = useTranslation();
  if (recipe.cautions.length === 0) {
    return null;
  }
  return (
    <TitledCard title={t('recipeDetail.cautions')} stripeColor="warning">
      {recipe.cautions.map((caution) => (
        <View key={caution.key} style={styles.row}>
          <Icon name="warning-outline" size={20} color="warningText" />
          <ContentText variant="bodyMedium" text={caution} style={styles.text} />
        </View>
      ))}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.small },
  text: { flex: 1 },
});
