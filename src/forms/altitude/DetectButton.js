import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import useAnnouncement from '../../hooks/useAnnouncement';
import { sizes, useTheme } from '../../theme';

export default function DetectButton({ isIconOnly = false, isDetecting, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = isDetecting ? t('altitude.detecting') : t('altitude.detect');
  useAnnouncement(isDetecting && label);

  if (!isIconOnly) {
    return (
      <Button
        variant="secondary"
        icon="locate"
        label={label}
        isBusy={isDetecting}
        onPress={onPress}
      />
    );
  }
  if (isDetecting) {
    return <ActivityIndicator aria-label={label} color={colors.primary} style={styles.spinner} />;
  }
  return <IconButton icon="locate" label={label} onPress={onPress} />;
}

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget },
});
