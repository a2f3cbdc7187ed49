import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { radii, sizes, spacing, useTheme } from '../theme';

/** A bordered text input with optional accessories. Other props go to the TextInput. */
export default function InputBox({
  startAccessory,
  endAccessory,
  borderColor = 'inputBorder',
  focusBorderColor = 'primary',
  ...inputProps
}) {
  const { colors, typography, isDark, isRtl } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxColorStyle = {
    backgroundColor: colors.card,
    borderColor: colors[isFocused ? focusBorderColor : borderColor],
    outlineColor: colors[focusBorderColor],
  };
  // Unlike Text, TextInput does not mirror its alignment.
  const textStyle = { color: colors.text, textAlign: isRtl ? 'right' : 'left' };
  const { fontFamily, fontWeight, fontSize } = typography.bodyMedium;

  return (
    <View style={[styles.box, isFocused && styles.focused, boxColorStyle]}>
      {startAccessory && <View style={styles.startAccessory}>{startAccessory}</View>}
      <TextInput
        placeholderTextColor={colors.secondaryText}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { fontFamily, fontWeight, fontSize },
          textStyle,
        ]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {endAccessory}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.control, borderWidth: 1 },
  focused: { outlineStyle: 'solid', outlineWidth: 1 },
  startAccessory: { paddingStart: spacing.gap },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: spacing.gap,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, paddingVertical: spacing.gap, textAlignVertical: 'top' },
});
