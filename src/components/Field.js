import { StyleSheet, View } from 'react-native';
import useAnnouncement from '../hooks/useAnnouncement';
import { spacing } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

/** The label above a control, and the hint or error below it. */
export default function Field({ label, hint, error, style, children }) {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <AppText variant="label" color="secondaryText">
          {label}
        </AppText>
      )}
      {children}
      {Boolean(error) && (
        <View style={styles.error}>
          <Icon name="alert-circle" size={18} color="dangerText" />
          <AppText variant="label" color="dangerText" style={styles.errorText}>
            {error}
          </AppText>
        </View>
      )}
      {Boolean(hint) && !error && (
        <AppText variant="detail" color="secondaryText">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.tiny },
  error: { flexDirection: 'row', gap: spacing.tiny },
  errorText: { flex: 1 },
});
