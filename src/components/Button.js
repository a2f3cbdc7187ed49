import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, sizes, spacing, useTheme } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'primary', border: 'primary', content: 'onPrimary' },
  secondary: { border: 'primary', content: 'primary' },
  danger: { border: 'dangerText', content: 'dangerText' },
  text: { content: 'primary' },
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { fill, border, content } = VARIANT_COLORS[variant];
  const colorStyle = {
    backgroundColor: colors[fill] ?? 'transparent',
    borderColor: colors[border] ?? 'transparent',
  };

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      style={[styles.button, isCompact && styles.compact, colorStyle, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={content} />}
      <AppText
        variant={isCompact ? 'detailStrong' : 'bodyStrong'}
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
    borderRadius: radii.control,
    borderWidth: 2,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.gap },
  label: { flexShrink: 1 },
});
