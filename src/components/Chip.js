import { StyleSheet } from 'react-native';
import { radii, sizes, spacing, useTheme } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export default function Chip({ label, isSelected, onPress }) {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.chip, { backgroundColor: isSelected ? colors.primary : colors.muted }]}
      onPress={onPress}
    >
      {isSelected && <Icon name="checkmark" size={18} color={contentColor} />}
      <AppText variant="label" color={contentColor} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    paddingHorizontal: 14,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});
