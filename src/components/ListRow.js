import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A navigation row. Group rows in `<Card isFlush>`. */
export default function ListRow({
  icon,
  label,
  detail,
  endIcon = 'chevron-forward',
  isDestructive = false,
  ...touchableProps
}) {
  return (
    <Touchable style={styles.row} {...touchableProps}>
      {icon && <Icon name={icon} color={isDestructive ? 'dangerText' : 'primary'} />}
      <View style={styles.text}>
        <AppText variant="bodyMedium" color={isDestructive ? 'dangerText' : 'text'}>
          {label}
        </AppText>
        {detail && (
          <AppText variant="detail" color="secondaryText">
            {detail}
          </AppText>
        )}
      </View>
      {endIcon && <Icon name={endIcon} size={18} color="secondaryText" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
