import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Banner from '../components/Banner';
import Button from '../components/Button';
import ButtonRow from '../components/ButtonRow';
import PhotoViewer from '../components/journal/PhotoViewer';
import PhotoImage from '../components/PhotoImage';
import SaveErrorBanner from '../components/SaveErrorBanner';
import TitledCard from '../components/TitledCard';
import Touchable from '../components/Touchable';
import { MAX_PHOTO_COUNT } from '../domain/limits';
import useAddPhotos from '../hooks/useAddPhotos';
import useFormatters from '../hooks/useFormatters';
import useServiceContext from '../hooks/useServiceContext';
import { deletePhoto } from '../services/photos';
import { radii, spacing } from '../theme';

/** `runAfterSave(callback)` stores the screen's typed text before a picker opens. */
export default function BatchPhotosEditor({ batchId, photos, runAfterSave }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const serviceContext = useServiceContext();
  const [viewerIndex, setViewerIndex] = useState(null);
  const maxCount = MAX_PHOTO_COUNT - photos.length;
  const { addPhotos, retrySave, canRetry, isSaving, hasSaveFailed, isPermissionDenied } =
    useAddPhotos({ batchId, maxCount });

  const getPhotoLabel = (index) =>
    t('batch.photos.position', {
      number: formatNumber(index + 1),
      total: formatNumber(photos.length),
    });

  async function handleDelete(photo) {
    await deletePhoto(serviceContext, { photoId: photo.id });
    setViewerIndex(null);
  }

  const renderThumbnail = (photo, index) => (
    <Touchable
      key={photo.id}
      aria-label={getPhotoLabel(index)}
      style={styles.cell}
      onPress={() => setViewerIndex(index)}
    >
      <PhotoImage photo={photo} style={styles.thumbnail} />
    </Touchable>
  );

  const renderAddButton = (source, icon, label) => (
    <Button
      variant="secondary"
      icon={icon}
      label={label}
      isCompact
      isBusy={isSaving}
      onPress={() => runAfterSave(() => addPhotos(source))}
    />
  );

  return (
    <TitledCard title={t('batch.photos.title')}>
      {photos.length > 0 && <View style={styles.grid}>{photos.map(renderThumbnail)}</View>}
      {isPermissionDenied && (
        <Banner tone="warning" message={t('batch.photos.denied')} isAnnounced>
          <Button
            variant="secondary"
            label={t('common.openSettings')}
            isCompact
            onPress={serviceContext.platform.linking.openSystemSettings}
          />
        </Banner>
      )}
      <SaveErrorBanner isVisible={hasSaveFailed} />
      {canRetry && <Button label={t('common.tryAgain')} isCompact onPress={retrySave} />}
      {maxCount > 0 ? (
        <ButtonRow>
          {renderAddButton('camera', 'camera-outline', t('batch.photos.take'))}
          {renderAddButton('library', 'images-outline', t('batch.photos.choose'))}
        </ButtonRow>
      ) : (
        <AppText variant="detail" color="secondaryText">
          {t('batch.photos.full')}
        </AppText>
      )}
      {photos[viewerIndex] && (
        <PhotoViewer
          title={getPhotoLabel(viewerIndex)}
          photos={photos}
          index={viewerIndex}
          onIndexChange={setViewerIndex}
          onDelete={handleDelete}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.tiny },
  cell: { width: '33.3%', padding: spacing.tiny },
  thumbnail: { width: '100%', aspectRatio: 1, borderRadius: radii.control },
});
