import { memo } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { JAR_HEIGHT, JAR_WIDTH } from './jarGeometry';
import JarShapes from './JarShapes';

/** A decorative jar, `size` high, filled according to a recipe's `artwork`. */
function JarArtwork({ artwork, isEmpty, size = 64 }) {
  return (
    <View aria-hidden>
      <Svg
        width={(size * JAR_WIDTH) / JAR_HEIGHT}
        height={size}
        viewBox={`0 0 ${JAR_WIDTH} ${JAR_HEIGHT}`}
      >
        <JarShapes artwork={artwork} isEmpty={isEmpty} />
      </Svg>
    </View>
  );
}

export default memo(JarArtwork);
