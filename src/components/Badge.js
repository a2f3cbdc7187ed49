import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

const TONE_COLORS = {
  info: { fill: 'infoText', content: 'onPrimary' },
  success: { fill: 'success', content: 'onFill' },
  warning: { fill: 'warning', content: 'onFill' },
  danger: { fill: 'danger', content: 'onFill' },
  dangerOutline: { fill: 'card', border: 'dangerText', content: 'dangerText' },
  neutral: { fill: 'muted', content: 'text' },
};

export default function Badge({ label, icon, tone = 'neutral' }) {
  const { colors } = useTheme();
  const { fill, border = fill, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill], borderColor: colors[border] }]}>
      {icon && <Icon name={icon} size={14} color={content} />}
      <AppText variant="badge" color={content} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: radii.badge,
    borderWidth: 1.5,
  },
  label: { flexShrink: 1 },
});
