import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { getRecipe } from '../../content';
import { radii, useTheme } from '../../theme';
import JarShapes from './JarShapes';

/** A decorative picture of a jar on a hill, with its height above the sea marked. */
export default function MountainArtwork() {
  const { colors } = useTheme();
  const [hillColor, mountainColor] = colors.headerGradient;

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.infoSurface }]}>
      <Svg width="100%" height="100%" viewBox="0 0 360 140" preserveAspectRatio="xMidYMax slice">
        <Circle cx={44} cy={34} r={15} fill={colors.warning} />
        <Path d="M130 140L212 44L254 92L318 30L360 72V140Z" fill={colors.info} opacity={0.35} />
        <Path d="M150 140L254 14L360 132V140Z" fill={mountainColor} />
        <Path d="M254 19L279 47L266 42L256 53L245 41L232 46Z" fill={colors.paper} />
        <Path d="M0 124H140V140H0Z" fill={colors.info} />
        <Path d="M66 140C110 128 124 82 170 82S250 122 310 140Z" fill={colors.success} />
        <Path d="M170 140C240 136 290 100 360 106V140Z" fill={hillColor} />
        <G fill="none" stroke={colors.infoText} strokeWidth={2} strokeLinecap="round">
          <Path d="M40 82H142" strokeDasharray="2 6" />
          <Path d="M52 118V89M46 95L52 89L58 95" />
        </G>
        <G transform="translate(152 27) scale(0.6)">
          <JarShapes artwork={getRecipe('peaches').artwork} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 360 / 140, borderRadius: radii.card, overflow: 'hidden' },
});
