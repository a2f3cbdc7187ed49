import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { createImportedBatch } from '../../domain/batchImport';
import { countSealedJars } from '../../domain/batchPayload';
import useBatchSummary from '../../hooks/useBatchSummary';
import useFormatters from '../../hooks/useFormatters';
import useSealStatus from '../../hooks/useSealStatus';
import { radii, spacing } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import DetailRow from '../DetailRow';
import Field from '../Field';
import JarSummary from '../JarSummary';
import BatchBadges from '../journal/BatchBadges';

const THUMBNAIL_SIZE = 76;

/** What a batch `payload` holds besides its process: jars, seal results, lot, notes and photos. */
export default function ReceivedBatchCard({ payload }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const formatBatchSummary = useBatchSummary();
  const { batch, photos, areNotesShortened } = payload;
  const sealStatus = useSealStatus({
    ...createImportedBatch(payload, batch.id),
    sealedCount: countSealedJars(payload),
  });

  const renderPhoto = ({ base64 }, index) => (
    <Image
      key={index}
      accessible
      aria-label={t('batch.photos.position', {
        number: formatNumber(index + 1),
        total: formatNumber(photos.length),
      })}
      source={{ uri: `data:image/jpeg;base64,${base64}` }}
      resizeMethod="resize"
      style={styles.photo}
    />
  );

  return (
    <Card>
      <JarSummary recipeId={batch.recipeId} title={batch.name} detail={formatBatchSummary(batch)}>
        <BatchBadges sealStatus={sealStatus} />
      </JarSummary>
      {batch.lot !== '' && <DetailRow label={t('batch.lot')} value={batch.lot} />}
      {(batch.notes !== '' || areNotesShortened) && (
        <Field hint={areNotesShortened && t('import.notesShortened')}>
          <AppText>{batch.notes}</AppText>
        </Field>
      )}
      {photos.length > 0 && <View style={styles.photos}>{photos.map(renderPhoto)}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  photo: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.control },
});
