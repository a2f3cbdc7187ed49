import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { toggleSeal } from '../../domain/sealCheck';
import useIsLargeText from '../../hooks/useIsLargeText';
import usePlatform from '../../hooks/usePlatform';
import { sizes } from '../../theme';
import SealTile from './SealTile';

const CELL_PADDING = 5;

export default function SealGrid({ seals, artwork, onChange }) {
  const { haptics } = usePlatform();
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const maxColumnCount = width >= sizes.maxContentWidth ? 5 : 3;
  const columnCount = isLargeText ? maxColumnCount - 1 : maxColumnCount;

  function handleTilePress(jarIndex) {
    haptics.playSelection();
    onChange(toggleSeal(seals, jarIndex));
  }

  // Rounded down, because three cells of 33.33…% can exceed the row and wrap.
  const cellStyle = { width: `${Math.floor(1000 / columnCount) / 10}%` };

  return (
    <View style={styles.grid}>
      {seals.map((sealed, jarIndex) => (
        <View key={jarIndex} style={[styles.cell, cellStyle]}>
          <SealTile
            jarIndex={jarIndex}
            sealed={sealed}
            artwork={artwork}
            onPress={() => handleTilePress(jarIndex)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
});
