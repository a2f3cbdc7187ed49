import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { columnStyle, radii, sizes, spacing, useTheme } from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';

export default function ScreenHeader({ title, logo, action, onBack, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <LinearGradient
      colors={colors.headerGradient}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={[styles.header, { paddingTop: insets.top + spacing.small }]}
    >
      <View style={styles.column}>
        <View style={styles.titleRow}>
          {onBack && (
            <IconButton
              icon="chevron-back"
              label={t('common.back')}
              color="onHeader"
              style={styles.backButton}
              onPress={onBack}
            />
          )}
          {logo && <View style={styles.logo}>{logo}</View>}
          <AppText
            role="heading"
            variant={logo ? 'headline' : 'screenTitle'}
            color="onHeader"
            style={styles.title}
          >
            {title}
          </AppText>
          {action && <View style={styles.action}>{action}</View>}
        </View>
        {children}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingBottom: spacing.gap,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  column: { ...columnStyle, paddingHorizontal: spacing.gutter, gap: spacing.tiny },
  titleRow: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  backButton: { marginStart: -spacing.gap },
  logo: { marginEnd: spacing.gap },
  title: { flex: 1 },
  action: { flexDirection: 'row', marginEnd: -spacing.gap },
});
