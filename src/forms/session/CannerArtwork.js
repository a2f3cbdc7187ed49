import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { JAR_COLORS } from '../../components/artwork/jarGeometry';
import JarShapes from '../../components/artwork/JarShapes';
import { useTheme } from '../../theme';

const { glass, metal, metalShadow, outline } = JAR_COLORS;

const JAR_POSITIONS_X = [60, 102, 144];
const FLAME_POSITIONS_X = [84, 108, 132, 156];
const BUBBLE_POSITIONS = [
  [56, 74],
  [79, 70],
  [99, 80],
  [124, 71],
  [141, 82],
  [164, 71],
  [185, 79],
];
const POT_PATH = 'M46 50V138Q46 152 60 152H180Q194 152 194 138V50Z';
const DEEP_WATER_PATH =
  'M46 62q9.25 -7 18.5 0t18.5 0t18.5 0t18.5 0t18.5 0t18.5 0t18.5 0t18.5 0V138Q194 152 180 152H60Q46 152 46 138Z';
const SHALLOW_WATER_PATH = 'M46 124H194V138Q194 152 180 152H60Q46 152 46 138Z';

function PressureFittings({ gauge, isVenting }) {
  const { colors } = useTheme();
  return (
    <G>
      {gauge === 'dial' && (
        <G>
          <Rect x={93} y={30} width={6} height={12} fill={metalShadow} />
          <Circle cx={96} cy={18} r={14} fill={colors.paper} stroke={metalShadow} strokeWidth={3} />
          <Path
            d={isVenting ? 'M96 18l-7 6' : 'M96 18l6-7'}
            stroke={colors.danger}
            strokeWidth={2.6}
          />
        </G>
      )}
      <Rect x={141} y={28} width={6} height={14} fill={metalShadow} />
      {isVenting ? (
        <Path
          d="M144 22V3M139 22q-2-10-9-16M149 22q2-10 9-16"
          stroke={colors.primary}
          strokeWidth={2.6}
        />
      ) : (
        <Rect x={133} y={17} width={22} height={16} rx={4} fill={colors.primary} />
      )}
    </G>
  );
}

/** A decorative cutaway of the canner as it looks when the timer's `condition` is met. */
export default function CannerArtwork({ condition, gauge, artwork }) {
  const { colors } = useTheme();
  const isWaterBath = condition === 'boil';
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={240} height={174} viewBox="0 0 240 174" fill="none" strokeLinecap="round">
        {isWaterBath ? (
          <Path
            d="M106 38V32Q106 27 111 27H129Q134 27 134 32V38"
            stroke={metalShadow}
            strokeWidth={5}
          />
        ) : (
          <PressureFittings gauge={gauge} isVenting={condition === 'steam'} />
        )}
        <Path d={POT_PATH} fill={glass} />
        <Path d={isWaterBath ? DEEP_WATER_PATH : SHALLOW_WATER_PATH} fill={outline} opacity={0.6} />
        {isWaterBath &&
          BUBBLE_POSITIONS.map(([x, y]) => <Circle key={x} cx={x} cy={y} r={3} fill={glass} />)}
        {JAR_POSITIONS_X.map((x) => (
          <G key={x} transform={`translate(${x} 85) scale(0.6)`}>
            <JarShapes artwork={artwork} />
          </G>
        ))}
        <Path d="M56 143H184M70 143v8M120 143v8M170 143v8" stroke={metalShadow} strokeWidth={2.5} />
        <Path d={POT_PATH} stroke={metalShadow} strokeWidth={4} />
        <Path d="M44 66H30M196 66H210" stroke={metalShadow} strokeWidth={7} />
        <Path
          d="M42 50Q120 24 198 50Z"
          fill={metal}
          stroke={metal}
          strokeWidth={5}
          strokeLinejoin="round"
        />
        {FLAME_POSITIONS_X.map((x) => (
          <Path key={x} d={`M${x} 157q11 15 0 16q-11-1 0-16Z`} fill={colors.danger} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
});
