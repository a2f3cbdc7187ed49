import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import useFormatters from '../hooks/useFormatters';
import { radii, sizes, spacing, useTheme } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

const MOUNTAIN_PATH = 'M2.5 20L9 4.5L13 12L16.5 8.5L21.5 20Z';
// The header does not scroll, so larger text would leave no room for the screen's content.
const MAX_FONT_SCALE = 1.5;

/** The header button that shows the altitude and gauge on which every answer depends. */
export default function AltitudeSummary({ altitudeFt, gauge, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatAltitude } = useFormatters();
  const colorStyle = { backgroundColor: colors.headerSurface, borderColor: colors.headerBorder };

  return (
    <Touchable style={[styles.button, colorStyle]} onPress={onPress}>
      <Svg aria-hidden width={sizes.icon} height={sizes.icon} viewBox="0 0 24 24">
        <Path
          d={MOUNTAIN_PATH}
          fill="none"
          stroke={colors.onHeader}
          strokeWidth={1.8}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={styles.summary}>
        <AppText variant="bodyStrong" color="onHeader" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatAltitude(altitudeFt)}
        </AppText>
        {gauge && (
          <AppText
            variant="detail"
            color="onHeader"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.gauge}
          >
            {t(`common.gauge.${gauge}`)}
          </AppText>
        )}
      </View>
      <AppText variant="detailStrong" color="onHeader" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t('common.change')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    marginTop: spacing.tiny,
    paddingHorizontal: 14,
    paddingVertical: spacing.tiny,
    borderRadius: radii.dialog,
    borderWidth: 1,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 10,
  },
  gauge: { flexShrink: 1 },
});
