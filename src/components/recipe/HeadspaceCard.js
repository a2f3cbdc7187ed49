import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import useFormatters from '../../hooks/useFormatters';
import useIsLargeText from '../../hooks/useIsLargeText';
import { spacing, useTheme } from '../../theme';
import AppText from '../AppText';
import { FOOD_LEVEL_Y, JAR_HEIGHT, RIM_Y } from '../artwork/jarGeometry';
import JarShapes from '../artwork/JarShapes';
import Card from '../Card';
import RichText from '../RichText';

const DRAWING_WIDTH = 80;
const GUIDE_LINES = `M48 ${RIM_Y}H68M55 ${FOOD_LEVEL_Y}H68`;
const DIMENSION_LINE = `M68 ${RIM_Y}H78M73 ${RIM_Y}V${FOOD_LEVEL_Y}M68 ${FOOD_LEVEL_Y}H78`;

/** The recipe's headspace, beside a jar on which the gap is marked. */
export default function HeadspaceCard({ recipe }) {
  const { colors, isRtl } = useTheme();
  const { formatQuantityParts } = useFormatters();
  const isLargeText = useIsLargeText();
  const { text, metricText } = formatQuantityParts({ amount: recipe.headspaceIn, unit: 'in' });
  return (
    <Card style={!isLargeText && styles.row}>
      <View aria-hidden style={isRtl && styles.mirrored}>
        <Svg width={DRAWING_WIDTH} height={JAR_HEIGHT}>
          <JarShapes artwork={recipe.artwork} />
          <Path d={GUIDE_LINES} stroke={colors.primary} strokeDasharray="2 2" />
          <Path d={DIMENSION_LINE} stroke={colors.primary} strokeWidth={2} strokeLinecap="round" />
        </Svg>
      </View>
      <View style={!isLargeText && styles.text}>
        <AppText variant="headline">{text}</AppText>
        {metricText && <AppText variant="bodyStrong">{metricText}</AppText>}
        <RichText i18nKey="recipeDetail.headspace" color="secondaryText" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gap },
  mirrored: { transform: [{ scaleX: -1 }] },
  text: { flex: 1 },
});
