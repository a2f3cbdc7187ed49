import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { getRecipe } from '../../content';
import { getTimerCondition } from '../../domain/session/timer';
import { useTheme } from '../../theme';
import { JAR_COLORS } from './jarGeometry';
import JarShapes from './JarShapes';

const { glass, metal, metalShadow, outline } = JAR_COLORS;

const JAR_POSITIONS_X = [60, 102, 144];
const FLAME_POSITIONS_X = [78, 92, 106, 120, 134, 148, 162];
const BUBBLE_POSITIONS_X = [56, 78, 99, 120, 141, 162, 184];

const PATHS = {
  pot: 'M46 50V138Q46 152 60 152H180Q194 152 194 138V50',
  lid: 'M42 50Q120 24 198 50Z',
  lidHandle: 'M106 38V32Q106 27 111 27H129Q134 27 134 32V38',
  potHandles: 'M44 66H30M196 66H210',
  rack: 'M56 143H184M70 143v8M120 143v8M170 143v8',
  burner: 'M70 172H170',
  steam: 'M144 22V3M139 22q-2-10-9-16M149 22q2-10 9-16',
  shallowWater: 'M46 124H194V138Q194 152 180 152H60Q46 152 46 138Z',
  deepWater: `M46 62q9.25-7 18.5 0${'t18.5 0'.repeat(7)}V138Q194 152 180 152H60Q46 152 46 138Z`,
};

function PressureFittings({ gauge, condition }) {
  const { colors } = useTheme();
  const isPressurized = condition === 'pressure';
  return (
    <G strokeWidth={2.6}>
      {gauge === 'dial' && (
        <G>
          <Rect x={93} y={30} width={6} height={12} fill={metalShadow} />
          <Circle cx={96} cy={18} r={14} fill={colors.paper} stroke={metalShadow} />
          <Path d={isPressurized ? 'M96 18l6-7' : 'M96 18l-7 6'} stroke={colors.danger} />
        </G>
      )}
      <Rect x={141} y={28} width={6} height={14} fill={metalShadow} />
      {condition === 'steam' && <Path d={PATHS.steam} stroke={outline} />}
      {/* The weight stays on while the canner cools: removing it early is unsafe. */}
      {condition !== 'steam' && (
        <Rect x={133} y={17} width={22} height={16} rx={4} fill={colors.primary} />
      )}
    </G>
  );
}

/** A decorative cutaway of the canner on the vent, process or cool step. */
export default function CannerArtwork({ session }) {
  const { colors } = useTheme();
  const condition = getTimerCondition(session);
  const isPressureCanner = session.method === 'pressure';
  const isBoiling = condition === 'boil';

  return (
    <View aria-hidden style={styles.container}>
      <Svg width={240} height={176} fill="none" strokeLinecap="round" strokeLinejoin="round">
        {isPressureCanner && <PressureFittings gauge={session.gauge} condition={condition} />}
        {isBoiling && <Path d={PATHS.lidHandle} stroke={metalShadow} strokeWidth={5} />}
        <Path d={PATHS.pot} fill={glass} />
        <Path
          d={isPressureCanner ? PATHS.shallowWater : PATHS.deepWater}
          fill={outline}
          opacity={0.6}
        />
        {isBoiling &&
          BUBBLE_POSITIONS_X.map((x, index) => (
            <Circle key={x} cx={x} cy={index % 2 === 0 ? 81 : 72} r={3} fill={glass} />
          ))}
        {JAR_POSITIONS_X.map((x) => (
          <G key={x} transform={`translate(${x} 85) scale(0.6)`}>
            <JarShapes artwork={getRecipe(session.recipeId).artwork} />
          </G>
        ))}
        {condition &&
          FLAME_POSITIONS_X.map((x) => (
            <Path key={x} d={`M${x - 5} 170q0-8 5-14q5 6 5 14Z`} fill={colors.info} />
          ))}
        <G stroke={metalShadow}>
          <Path d={PATHS.rack} strokeWidth={2.5} />
          <Path d={PATHS.pot} strokeWidth={4} />
          <Path d={PATHS.potHandles} strokeWidth={7} />
          <Path d={PATHS.burner} strokeWidth={6} />
        </G>
        {(isPressureCanner || isBoiling) && (
          <Path d={PATHS.lid} fill={metal} stroke={metal} strokeWidth={5} />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
});
