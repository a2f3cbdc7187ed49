import { StyleSheet, View } from 'react-native';
import { LABEL_STYLE } from '../../domain/labelLayout';
import { radii, useTheme } from '../../theme';

/** A sheet at `scale` dp per point. `renderPosition(index)` fills the outline of each label. */
export default function SheetPage({ sheetLayout, scale, renderPosition }) {
  const { colors } = useTheme();
  const { pageWidth, pageHeight, labelWidth, labelHeight, positions, isRound, isRtl } = sheetLayout;
  const getPositionStyle = ({ x, y }) => ({
    start: (isRtl ? pageWidth - x - labelWidth : x) * scale,
    top: y * scale,
    width: labelWidth * scale,
    height: labelHeight * scale,
  });
  const pageStyle = {
    width: pageWidth * scale,
    height: pageHeight * scale,
    backgroundColor: colors.paper,
  };

  return (
    <View style={pageStyle}>
      <View style={[StyleSheet.absoluteFill, styles.outline]} />
      {positions.map((position, index) => (
        <View key={index} style={[styles.position, getPositionStyle(position)]}>
          <View style={[StyleSheet.absoluteFill, styles.outline, isRound && styles.round]} />
          {renderPosition?.(index)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute' },
  outline: { borderWidth: StyleSheet.hairlineWidth, borderColor: LABEL_STYLE.guideColor },
  round: { borderRadius: radii.pill },
});
