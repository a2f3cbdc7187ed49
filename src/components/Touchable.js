import { Pressable, StyleSheet } from 'react-native';
import { opacities } from '../theme';

/** A Pressable with the app's pressed and disabled feedback. `onPress` receives no event. */
export default function Touchable({
  role = 'button',
  isDisabled = false,
  onPress,
  style,
  ...props
}) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
