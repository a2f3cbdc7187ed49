import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';
import { JAR_COLORS } from './jarGeometry';

const { metal, metalShadow } = JAR_COLORS;

function DialShapes() {
  const { colors } = useTheme();
  return (
    <G>
      <Circle cx={32} cy={24} r={20} fill={colors.paper} stroke={metalShadow} strokeWidth={3.5} />
      <Path
        d="M19 31l2.6-1.5M17.5 20l2.9.8M24.5 11l1.5 2.6M39.5 11L38 13.6M46.5 20l-2.9.8M45 31l-2.6-1.5"
        stroke={colors.onFill}
        strokeWidth={1.6}
      />
      <Path d="M32 24l8-7" stroke={colors.danger} strokeWidth={2.8} />
      <Circle cx={32} cy={24} r={2.8} fill={colors.onFill} />
    </G>
  );
}

function WeightShapes() {
  const { colors } = useTheme();
  return (
    <G>
      <G transform="rotate(-9 32 40)">
        <Rect x={26} y={11} width={12} height={13} rx={4} fill={metalShadow} />
        <Rect x={16} y={21} width={32} height={21} rx={5} fill={metal} />
        <Path d="M18 28h28M18 35h28" stroke={metalShadow} strokeWidth={1.5} />
      </G>
      <Path
        d="M9 22q-5 9 0 19M54 19q6 9 1 19"
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.2}
      />
    </G>
  );
}

/** A decorative picture of a dial or weighted gauge on a canner lid. */
export default function GaugeArtwork({ gauge, size = 52 }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64" strokeLinecap="round">
        <Rect x={29} y={40} width={6} height={15} fill={metalShadow} />
        <Path d="M4 63Q32 43 60 63Z" fill={metal} />
        {gauge === 'dial' ? <DialShapes /> : <WeightShapes />}
      </Svg>
    </View>
  );
}
