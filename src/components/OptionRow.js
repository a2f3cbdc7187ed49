import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useTheme } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** The shared layout of CheckboxRow and RadioRow. `artwork` is shown at the end of the row. */
export default function OptionRow({ icon, label, detail, artwork, isChecked, ...touchableProps }) {
  const { colors } = useTheme();
  const colorStyle = {
    backgroundColor: isChecked ? colors.successSurface : colors.card,
    borderColor: isChecked ? colors.successText : colors.border,
  };
  return (
    <Touchable aria-checked={isChecked} style={[styles.row, colorStyle]} {...touchableProps}>
      <Icon name={icon} size={26} color={isChecked ? 'successText' : 'secondaryText'} />
      <View style={styles.text}>
        <AppText variant="bodyMedium">{label}</AppText>
        {detail && (
          <AppText variant="detail" color="secondaryText">
            {detail}
          </AppText>
        )}
      </View>
      {artwork}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.gap,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  text: { flex: 1 },
});
