import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getMethod } from '../../domain/processSchedule';
import useFormatters from '../../hooks/useFormatters';
import useIsLargeText from '../../hooks/useIsLargeText';
import { spacing } from '../../theme';
import AppText from '../AppText';
import JarArtwork from '../artwork/JarArtwork';
import Card from '../Card';
import Icon from '../Icon';
import { METHOD_TONES } from '../MethodBadge';
import RecipeBadges from './RecipeBadges';

function RecipeRow({ recipe, onSelect }) {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const isLargeText = useIsLargeText();
  return (
    <Card
      stripeColor={METHOD_TONES[getMethod(recipe)]}
      style={styles.row}
      onPress={() => onSelect(recipe.id)}
    >
      {!isLargeText && <JarArtwork artwork={recipe.artwork} size={62} />}
      <View style={styles.text}>
        <AppText variant="cardTitle">{t(recipe.name)}</AppText>
        <AppText variant="detail" color="secondaryText" style={styles.jarSizes}>
          {joinDetails(recipe.jarSizes.map((jarSize) => t(`common.jarSizes.${jarSize}`)))}
        </AppText>
        <RecipeBadges recipe={recipe} />
      </View>
      <Icon name="chevron-forward" size={18} color="secondaryText" />
    </Card>
  );
}

export default memo(RecipeRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: spacing.gap },
  text: { flex: 1 },
  jarSizes: { marginBottom: spacing.tiny },
});
