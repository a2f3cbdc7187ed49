import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { columnStyle, contentStyle, spacing, useTheme } from '../theme';
import ScreenHeader from './ScreenHeader';

/**
 * The frame of every screen: header, safe area, keyboard avoidance, scrolling and the pinned
 * `actionBar`. A screen with its own list passes `isScrollable={false}` and gives that list the
 * theme's `contentStyle`. A change of `scrollKey` returns to the top.
 */
export default function Screen({
  title,
  headerLogo,
  headerAction,
  headerContent,
  hasBackButton = true,
  onBack,
  actionBar,
  isScrollable = true,
  scrollKey,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // Undefined on the error screens, which render outside the navigator.
  const navigation = useContext(NavigationContext);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so the inset is not added above it.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <ScreenHeader
        title={title}
        logo={headerLogo}
        action={headerAction}
        onBack={hasBackButton ? (onBack ?? navigation?.goBack) : undefined}
      >
        {headerContent}
      </ScreenHeader>
      {isScrollable ? (
        <ScrollView
          key={scrollKey}
          style={styles.fill}
          contentContainerStyle={contentStyle}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {actionBar && (
        <View
          style={[styles.actionBar, { backgroundColor: colors.card, borderColor: colors.border }]}
        >
          <View style={styles.actions}>{actionBar}</View>
        </View>
      )}
      <View style={[{ height: insets.bottom }, actionBar && { backgroundColor: colors.card }]} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  actionBar: { borderTopWidth: 1 },
  actions: {
    ...columnStyle,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
    gap: spacing.small,
  },
});
