import { StyleSheet, View } from 'react-native';
import { getBracketLimitM } from '../../domain/metric';
import { getMethod, getProcessSchedule, getScheduleBrackets } from '../../domain/processSchedule';
import useFormatters from '../../hooks/useFormatters';
import { radii, spacing, useTheme } from '../../theme';
import AppText from '../AppText';

const MIN_BAR_HEIGHT = 26;
const MAX_BAR_HEIGHT = 54;
const MAX_FONT_SCALE = 1.2;

/** The minutes or pressure of every bracket. The text below it says the same to a screen reader. */
export default function BracketChart({ lookup, activeBracket, unit }) {
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();

  const brackets = getScheduleBrackets({ method: getMethod(lookup.recipe), gauge: lookup.gauge });
  const bars = brackets
    .map(({ maxFt }) => getProcessSchedule({ ...lookup, altitudeFt: maxFt }))
    .filter((schedule) => !schedule.errorCode)
    .map(({ bracket, psi, processMinutes }) => ({
      maxFt: bracket.maxFt,
      value: psi ?? processMinutes,
    }));
  const minValue = bars[0].value;
  const heightPerUnit =
    (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) / Math.max(bars.at(-1).value - minValue, 1);

  return (
    <View aria-hidden style={styles.chart}>
      {bars.map(({ maxFt, value }) => {
        const isActive = maxFt === activeBracket.maxFt;
        const barStyle = {
          height: MIN_BAR_HEIGHT + (value - minValue) * heightPerUnit,
          backgroundColor: isActive ? colors.primary : colors.muted,
        };
        return (
          <View key={maxFt} style={styles.column}>
            <View style={[styles.bar, barStyle]}>
              <AppText
                variant="badge"
                color={isActive ? 'onPrimary' : 'secondaryText'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                isCentered
              >
                {formatNumber(value)}
              </AppText>
            </View>
            <AppText
              variant="caption"
              color="secondaryText"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.limit}
            >
              {formatNumber(unit === 'm' ? getBracketLimitM(maxFt) : maxFt)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.tiny },
  column: { flex: 1 },
  bar: {
    paddingTop: spacing.tiny,
    borderTopLeftRadius: radii.badge,
    borderTopRightRadius: radii.badge,
  },
  limit: { alignSelf: 'flex-end' },
});
