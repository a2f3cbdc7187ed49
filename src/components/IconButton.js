import { StyleSheet } from 'react-native';
import { sizes } from '../theme';
import Icon from './Icon';
import Touchable from './Touchable';

/** `label` is the accessible name. In a header, pass `color="onHeader"`. */
export default function IconButton({ icon, label, color = 'primary', style, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
