import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import JarArtwork from '../../components/artwork/JarArtwork';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import useFormatters from '../../hooks/useFormatters';
import { radii, spacing, useTheme } from '../../theme';

const APPEARANCES = {
  unmarked: { icon: 'ellipse-outline', text: 'secondaryText', fill: 'card', border: 'border' },
  sealed: { icon: 'checkmark-circle', text: 'successText', fill: 'card', border: 'success' },
  unsealed: {
    icon: 'close-circle',
    text: 'dangerText',
    fill: 'dangerSurface',
    border: 'dangerText',
  },
};

function getSealStatus(sealed) {
  if (sealed === null) return 'unmarked';
  return sealed ? 'sealed' : 'unsealed';
}

export default function SealTile({ jarIndex, sealed, artwork, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const number = useFormatters().formatNumber(jarIndex + 1);
  const status = getSealStatus(sealed);
  const { icon, text, fill, border } = APPEARANCES[status];
  const statusLabel = t(`sealCheck.status.${status}`);

  return (
    <Touchable
      aria-label={t('sealCheck.jarStatus', { number, status: statusLabel })}
      style={[styles.tile, { backgroundColor: colors[fill], borderColor: colors[border] }]}
      onPress={onPress}
    >
      <JarArtwork artwork={artwork} size={70} />
      <AppText variant="badge" color="secondaryText" style={styles.number}>
        {number}
      </AppText>
      <View style={styles.status}>
        <Icon name={icon} size={16} color={text} />
        <AppText variant="detailStrong" color={text} isCentered style={styles.statusLabel}>
          {statusLabel}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: spacing.small,
    borderRadius: radii.card,
    borderWidth: 2,
  },
  number: { position: 'absolute', top: 6, start: 7 },
  status: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 3,
  },
  statusLabel: { flexShrink: 1 },
});
