import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useTheme } from '../theme';
import AppText from './AppText';
import Field from './Field';
import Touchable from './Touchable';

function Segment({ option, isSelected, onPress }) {
  const { colors } = useTheme();
  const colorStyle = {
    backgroundColor: isSelected ? colors.primary : colors.muted,
    borderColor: colors.muted,
  };
  return (
    <Touchable
      role="radio"
      aria-label={option.accessibilityLabel}
      aria-checked={isSelected}
      isDisabled={option.isDisabled}
      style={[styles.segment, colorStyle]}
      onPress={onPress}
    >
      <AppText
        variant={isSelected ? 'bodyStrong' : 'bodyMedium'}
        color={isSelected ? 'onPrimary' : 'text'}
        isCentered
      >
        {option.label}
      </AppText>
      {option.detail && (
        <AppText variant="caption" color={isSelected ? 'onPrimary' : 'secondaryText'} isCentered>
          {option.detail}
        </AppText>
      )}
    </Touchable>
  );
}

/** `options` is `[{ value, label, detail?, accessibilityLabel?, isDisabled? }]`. */
export default function SegmentedControl({
  label,
  isLabelHidden = false,
  options,
  value,
  onChange,
  ...fieldProps
}) {
  const { colors } = useTheme();
  return (
    <Field label={isLabelHidden ? undefined : label} {...fieldProps}>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.track, { backgroundColor: colors.muted }]}
      >
        {options.map((option) => (
          <Segment
            key={option.value}
            option={option}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 2, borderRadius: radii.card },
  segment: {
    flexGrow: 1,
    minWidth: sizes.control,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.small,
    paddingVertical: 2,
    borderRadius: radii.control,
    borderWidth: 2,
  },
});
