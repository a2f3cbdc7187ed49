import { Modal, Platform, StyleSheet } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import DirectionView from './DirectionView';

/** Covers the whole window, including any open dialog. `onClose` handles Android's back button. */
export default function TopOverlay({ label, onClose, children }) {
  const content = (
    <DirectionView style={StyleSheet.absoluteFill} onAccessibilityEscape={onClose}>
      {children}
    </DirectionView>
  );

  // iOS does not present a Modal while another one is open.
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay>{content}</FullWindowOverlay>;
  }
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}
