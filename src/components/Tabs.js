import { ScrollView, StyleSheet, View } from 'react-native';
import { columnStyle, radii, sizes, spacing, useTheme } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** Filter tabs between the header and a list. `options` is `[{ value, label }]`. */
export default function Tabs({ options, value, onChange }) {
  const { colors } = useTheme();
  return (
    <View style={columnStyle}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="tablist" style={styles.list}>
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <Touchable
                key={option.value}
                role="tab"
                aria-selected={isSelected}
                style={[styles.tab, isSelected && { backgroundColor: colors.success }]}
                onPress={() => onChange(option.value)}
              >
                <AppText variant="bodyStrong" color={isSelected ? 'onFill' : 'primary'}>
                  {option.label}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexDirection: 'row',
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gap,
    paddingBottom: spacing.tiny,
  },
  tab: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 13,
    borderRadius: radii.control,
  },
});
