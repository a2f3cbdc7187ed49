import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useReducedMotion from '../hooks/useReducedMotion';
import { radii, spacing, useTheme } from '../theme';
import AppText from './AppText';
import DirectionView from './DirectionView';
import TopOverlay from './TopOverlay';

function DialogContent({ title, message, actions, onClose, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const backdropStyle = {
    backgroundColor: colors.backdrop,
    paddingTop: insets.top + spacing.gutter,
    paddingBottom: insets.bottom + spacing.gutter,
  };

  return (
    <View style={[styles.backdrop, backdropStyle]}>
      <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
      <View
        style={[styles.dialog, { backgroundColor: colors.card, borderColor: colors.border }]}
        onAccessibilityEscape={onClose}
      >
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="screenTitle">
            {title}
          </AppText>
          {message && <AppText color="secondaryText">{message}</AppText>}
          {children}
        </ScrollView>
        {actions && <View style={styles.actions}>{actions}</View>}
      </View>
    </View>
  );
}

/**
 * `actions` are buttons, pinned below the scrolling content. `onClose` handles the backdrop and
 * Android's back button; without it the dialog cannot be dismissed. `isTopmost` is for a dialog
 * that can appear while another modal is open.
 */
export default function Dialog({
  isVisible = true,
  isTopmost = false,
  title,
  onClose,
  ...contentProps
}) {
  const isReducedMotion = useReducedMotion();
  if (!isVisible) {
    return null;
  }
  const handleClose = () => onClose?.();
  const content = <DialogContent title={title} onClose={handleClose} {...contentProps} />;

  if (isTopmost) {
    return (
      <TopOverlay label={title} onClose={handleClose}>
        {content}
      </TopOverlay>
    );
  }
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isReducedMotion ? 'none' : 'fade'}
      onRequestClose={handleClose}
    >
      <DirectionView style={styles.window}>{content}</DirectionView>
    </Modal>
  );
}

const DIALOG_PADDING = 20;

const styles = StyleSheet.create({
  window: { flex: 1 },
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
  },
  dialog: {
    width: '100%',
    maxWidth: 440,
    flexShrink: 1,
    borderRadius: radii.dialog,
    borderWidth: 1,
  },
  content: { padding: DIALOG_PADDING, gap: spacing.gap },
  actions: { paddingHorizontal: DIALOG_PADDING, paddingBottom: DIALOG_PADDING, gap: spacing.small },
});
