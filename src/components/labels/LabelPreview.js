import { Platform, StyleSheet, Text, View } from 'react-native';
import { fitLabelFontSizes, getLabelFrame, LABEL_STYLE } from '../../domain/labelLayout';
import { radii } from '../../theme';

/** One label as it prints, at `scale` dp per point. */
export default function LabelPreview({ label, sheetLayout, scale }) {
  const { name, details, accentColor } = label;
  const { labelWidth, labelHeight, isRound, isRtl } = sheetLayout;
  const { accentBox, textBox, dividerMargin } = getLabelFrame(sheetLayout);
  const { nameFontSize, detailFontSize } = fitLabelFontSizes(label, sheetLayout);

  const scaleLengths = (lengths) =>
    Object.fromEntries(Object.entries(lengths).map(([key, length]) => [key, length * scale]));

  const renderText = (text, fontSize, style) => (
    <Text
      allowFontScaling={false}
      style={[
        scaleLengths({ fontSize, lineHeight: fontSize * LABEL_STYLE.lineHeight }),
        { color: LABEL_STYLE.inkColor, textAlign: isRound ? 'center' : 'left' },
        { writingDirection: isRtl ? 'rtl' : 'ltr' },
        style,
      ]}
    >
      {text}
    </Text>
  );

  const accentStyle = isRound
    ? { borderColor: accentColor, borderWidth: LABEL_STYLE.ringWidth * scale }
    : { backgroundColor: accentColor };
  const dividerStyle = [
    { alignSelf: isRound ? 'center' : 'flex-start', backgroundColor: accentColor },
    scaleLengths({
      width: LABEL_STYLE.dividerWidth,
      height: LABEL_STYLE.dividerHeight,
      marginVertical: dividerMargin,
    }),
  ];

  return (
    <View style={scaleLengths({ width: labelWidth, height: labelHeight })}>
      <View style={[styles.accent, scaleLengths(accentBox), accentStyle]} />
      <View style={[styles.textBox, scaleLengths(textBox)]}>
        {name !== '' && renderText(name, nameFontSize, styles.name)}
        {name !== '' && details.length > 0 && <View style={dividerStyle} />}
        {details.length > 0 && renderText(details.join('\n'), detailFontSize)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  accent: { position: 'absolute', borderRadius: radii.pill },
  textBox: { position: 'absolute', justifyContent: 'center' },
  name: { fontFamily: Platform.select({ ios: 'Georgia', default: 'serif' }), fontWeight: 'bold' },
});
