import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { columnStyle, spacing, useTheme } from '../theme';
import Banner from './Banner';
import Button from './Button';

/** The loading or error state of a `useFocusQuery` result whose `data` is undefined. */
export default function QueryStatus({ hasLoadFailed, onRetry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      {hasLoadFailed ? (
        <>
          <Banner tone="danger" message={t('common.loadFailed')} isAnnounced />
          <Button variant="secondary" label={t('common.tryAgain')} onPress={onRetry} />
        </>
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...columnStyle, padding: spacing.gutter, gap: spacing.gap },
});
