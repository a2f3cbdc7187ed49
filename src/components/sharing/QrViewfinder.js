import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useAnnouncement from '../../hooks/useAnnouncement';
import usePlatform from '../../hooks/usePlatform';
import { radii, spacing, useTheme } from '../../theme';
import AppText from '../AppText';

/** The camera with an aiming frame. `onScan(text)` fires repeatedly while a code is in view. */
export default function QrViewfinder({ onScan }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { ScannerView } = usePlatform().qrScanner;
  useAnnouncement(t('import.scanHint'));

  return (
    <View style={styles.container}>
      <View style={[styles.viewfinder, { backgroundColor: colors.ink }]}>
        <ScannerView style={StyleSheet.absoluteFill} onScan={onScan} />
        <View style={[styles.aimingFrame, { borderColor: colors.success }]} />
      </View>
      <AppText isCentered>{t('import.scanHint')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
  },
  viewfinder: { aspectRatio: 1, overflow: 'hidden', borderRadius: radii.header },
  aimingFrame: {
    flex: 1,
    margin: spacing.large,
    borderWidth: 3,
    borderRadius: radii.card,
    pointerEvents: 'none',
  },
});
