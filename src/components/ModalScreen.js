import { Modal, StyleSheet } from 'react-native';
import useReducedMotion from '../hooks/useReducedMotion';
import DirectionView from './DirectionView';
import Screen from './Screen';

/** A Screen above the current one, for a picker whose result stays in the caller's state. */
export default function ModalScreen({ title, onClose, ...screenProps }) {
  const isReducedMotion = useReducedMotion();
  return (
    <Modal
      aria-label={title}
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isReducedMotion ? 'none' : 'slide'}
      onRequestClose={onClose}
    >
      <DirectionView style={styles.container}>
        <Screen title={title} onBack={onClose} {...screenProps} />
      </DirectionView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
