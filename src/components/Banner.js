import { StyleSheet, View } from 'react-native';
import useAnnouncement from '../hooks/useAnnouncement';
import { radii, spacing, useTheme } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

const TONE_ICONS = {
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

/** `children` follow the message. `isAnnounced` has the screen reader speak it on appearing. */
export default function Banner({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  message,
  isAnnounced = false,
  children,
}) {
  const { colors } = useTheme();
  const textColor = `${tone}Text`;
  const colorStyle = { backgroundColor: colors[`${tone}Surface`], borderColor: colors[tone] };
  useAnnouncement(isAnnounced && [title, message].filter(Boolean).join(' '));

  return (
    <View style={[styles.banner, colorStyle]}>
      <Icon name={icon} size={20} color={textColor} />
      <View style={styles.content}>
        {title && (
          <AppText variant="detailStrong" color={textColor}>
            {title}
          </AppText>
        )}
        {message && (
          <AppText variant="label" color={textColor}>
            {message}
          </AppText>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    padding: spacing.gap,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  content: { flex: 1, gap: spacing.tiny },
});
