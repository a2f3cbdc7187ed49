import { G, Path } from 'react-native-svg';
import { JAR_COLORS, JAR_PATHS, PIECE_SHAPES } from './jarGeometry';

// For a batch that has no recipe.
const DEFAULT_ARTWORK = { liquidColor: '#e0915a', pieceShape: 'none' };

function Contents({ artwork }) {
  const { path, placements } = PIECE_SHAPES[artwork.pieceShape];
  return (
    <G fill={artwork.pieceColor}>
      <Path d={JAR_PATHS.liquid} fill={artwork.liquidColor} />
      {placements.map(({ x, y, angle }) => (
        <Path key={`${x},${y}`} d={path} transform={`translate(${x} ${y}) rotate(${angle})`} />
      ))}
    </G>
  );
}

/** The jar's shapes, for use inside an Svg. */
export default function JarShapes({ artwork, isEmpty = false }) {
  return (
    <G strokeLinecap="round">
      <Path
        d={JAR_PATHS.glass}
        fill={JAR_COLORS.glass}
        stroke={JAR_COLORS.outline}
        strokeWidth={1.8}
      />
      {!isEmpty && <Contents artwork={artwork ?? DEFAULT_ARTWORK} />}
      <Path
        d={JAR_PATHS.highlight}
        stroke={JAR_COLORS.highlight}
        strokeWidth={2.6}
        opacity={0.55}
      />
      <Path d={JAR_PATHS.lid} fill={JAR_COLORS.metal} />
      <Path d={JAR_PATHS.lidThreads} stroke={JAR_COLORS.metalShadow} />
    </G>
  );
}
